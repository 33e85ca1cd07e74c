export * from './categories';
export * from './charges';
export * from './conversion';
export * from './months';
export * from './plan';
export * from './pots';
export * from './shares';
export * from './totals';
