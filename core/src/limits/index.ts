const MEGABYTE = 1024 * 1024;

/** Past any of these, the app and the server refuse with a message that names the limit. */
export const LIMITS = {
  membersPerGroup: 100,
  scopesPerUser: 150,
  amountMinor: 10 ** 12,
  receiptsPerExpense: 10,
  receiptBytes: 25 * MEGABYTE,
  commentLength: 1000,
  changesPerPush: 500,
  pushBytes: 16 * MEGABYTE,
  statementBytes: 20 * MEGABYTE,
  statementPages: 200,
  importBytes: 50 * MEGABYTE,
  importRows: 100_000,
  nameLength: 70,
  descriptionLength: 200,
  noteLength: 2000,
} as const;

export const inMegabytes = (bytes: number): number => Math.round(bytes / MEGABYTE);
