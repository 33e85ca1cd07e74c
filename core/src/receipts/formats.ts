import type { ReceiptKind } from '../tables';

/** `pages` is a picture of a PDF's first pages. A PDF that could not be drawn has nothing but `full`. */
export const VARIANTS = ['full', 'thumbnail', 'pages'] as const;
export type Variant = (typeof VARIANTS)[number];

export const DRAWN_PAGES = 4;

const STORED_FORMATS = {
  image: { mimeType: 'image/jpeg', extension: 'jpg' },
  pdf: { mimeType: 'application/pdf', extension: 'pdf' },
} as const satisfies Record<ReceiptKind, object>;

/** What a receipt is stored as, whatever it was picked as. */
export const formatOf = (
  kind: ReceiptKind,
  variant: Variant = 'full',
): { mimeType: string; extension: string } => STORED_FORMATS[variant === 'full' ? kind : 'image'];

const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP)/;

/** A PDF's signature may follow this many other bytes. */
const HEAD_BYTES = 1024;

/** Goes by a file's first bytes, since its name and declared type can say anything. */
export function kindOfContent(bytes: Uint8Array): ReceiptKind | undefined {
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  if (JPEG_PNG_OR_WEBP.test(head)) return 'image';
  return head.includes('%PDF-') ? 'pdf' : undefined;
}
