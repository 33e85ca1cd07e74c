export type PhotoStore = object;
