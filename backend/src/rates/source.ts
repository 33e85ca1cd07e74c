/** Fetches one of the files or URLs that the operator names. */
export type ReadRatesSource = (address: string) => Promise<Uint8Array>;
