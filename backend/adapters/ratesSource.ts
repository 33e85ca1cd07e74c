import { readFile } from 'node:fs/promises';
import type { ReadRatesSource } from '../src/rates/source';

export const readRatesSource: ReadRatesSource = (address) => readFile(address);
