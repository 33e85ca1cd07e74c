export * from './dates';
export * from './summary';
