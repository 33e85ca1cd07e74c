import { readFile } from 'node:fs/promises';
import { LIMITS } from '@fairpenny/core/limits';
import axios from 'axios';
import type { ReadRatesSource } from '../src/rates/source';

/** Shorter than a device waits for an answer, since requests wait for the first load. */
const TIMEOUT_MS = 30_000;

export const readRatesSource: ReadRatesSource = async (address) => {
  if (!/^https?:\/\//i.test(address))
    return readFile(address.startsWith('file://') ? new URL(address) : address);
  const { data } = await axios.get<Uint8Array>(address, {
    responseType: 'arraybuffer',
    maxContentLength: LIMITS.importBytes,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return data;
};
