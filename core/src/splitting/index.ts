export * from './allocate';
export * from './divide';
export * from './modes';
