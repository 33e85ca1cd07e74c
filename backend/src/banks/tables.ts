export type BankTables = object;
