export * from './applyChange';
export * from './batches';
export * from './content';
export * from './history';
export { hasMovedOut } from './passages';
export * from './rowChange';
