import type { Banks } from '../../src/banks/client';

export async function loadBanks(_banksFile: string | undefined): Promise<Banks> {
  return {};
}
