export * from './amounts';
export * from './currencies';
export * from './decimal';
export * from './typed';
