export interface OutgoingFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

/** A name made from a user's text must not turn into a path. */
export const safeFileName = (name: string): string =>
  name.replace(/[\s/\\:*?"<>|%#[\]]+/g, ' ').replace(/^[ .]+/, '');
