import type { ErrorEntry } from './codes';

/** Why a file could not be imported. */
export const IMPORT_ERRORS = {
  import_too_large: [413, 'An import is at most {{limit}} MB unpacked.'],
  import_too_long: [413, 'An import has at most {{limit}} rows.'],
} as const satisfies Record<string, ErrorEntry>;
