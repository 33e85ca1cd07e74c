export type LedgerTables = object;

export const ledger = '';
