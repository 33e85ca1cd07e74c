import type { Adapters } from '../src/services';
import type { Settings } from '../src/settings';
import { loadBanks } from './berlinGroup';
import { openPhotoDirectory } from './photoDirectory';
import { readRatesSource } from './ratesSource';
import { createSmtpMessenger } from './smtpMessenger';

export async function releaseAdapters(settings: Settings): Promise<Adapters> {
  return {
    messenger: createSmtpMessenger(settings.smtpUrl, settings.mailFrom),
    photoStore: await openPhotoDirectory(settings.photoDir),
    banks: await loadBanks(settings.banksFile),
    readRatesSource,
  };
}
