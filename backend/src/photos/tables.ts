import type { ReceiptKind } from '@fairpenny/core/tables';

export interface PhotoTables {
  /** A row is made before its files and removed after them, so a crash leaves no file that is unaccounted for. */
  storedPhotos: {
    key: string;
    /** Whose members may read it. Null once the scope has been erased. */
    scopeId: string | null;
    /** Whose quota it counts against. Null once that account has been deleted. */
    uploaderId: string | null;
    kind: ReceiptKind;
    /** Of all its variants. */
    byteCount: number;
    /** Whether its receipt has been deleted. */
    deleted: boolean;
    /** Null while a receipt refers to it. */
    expiresAt: Date | null;
  };
}
