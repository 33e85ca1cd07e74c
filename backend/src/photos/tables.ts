export type PhotoTables = object;
