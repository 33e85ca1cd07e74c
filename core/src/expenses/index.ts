export * from './occurrences';
export * from './pricing';
export * from './splitAmong';
export * from './succession';
export * from './suggestions';
