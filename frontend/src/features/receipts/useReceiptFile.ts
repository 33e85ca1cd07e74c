import { hasCode } from '@fairpenny/core/errors';
import type { Variant } from '@fairpenny/core/receipts';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../shared/session/session';
import type { Loading } from '../../shared/store/hooks';
import { loadReceiptFile, openHeld, type HeldFile } from './files';
import { isElsewhere, type Receipt } from './receipts';

/** A download that failed is tried again whenever a sync shows that the server answers. */
export function useReceiptFile(receipt: Receipt, variant: Variant, wanted = true): Loading<HeldFile> {
  const session = useSession();
  const { id, row, fileName = '' } = receipt;
  const { data, error, refetch } = useQuery({
    queryKey: ['receiptFile', row?.scopeId, id, variant],
    queryFn: () => (row ? loadReceiptFile(session, row, variant) : openHeld(session, fileName)),
    enabled: wanted && !isElsewhere(receipt),
    staleTime: Infinity,
    // Once nothing shows the file, the cache may remove it.
    gcTime: 0,
  });

  useEffect(() => {
    if (!error || hasCode(error, 'not_found')) return undefined;
    return session.sync.status.subscribe(
      ({ phase }) => phase === 'synced' && void refetch({ cancelRefetch: false }),
    );
  }, [error, refetch, session]);
  return { data, error, refetch };
}

/** Null for a PDF that the server has not drawn, or whose picture cannot be fetched. */
export function useReceiptPicture(
  receipt: Receipt,
  size: 'thumbnail' | 'full',
  wanted = true,
): Loading<HeldFile> | null {
  const isPdf = receipt.kind === 'pdf';
  const mayExist = !isPdf || Boolean(receipt.row?.storageKey);
  const picture = useReceiptFile(receipt, isPdf && size === 'full' ? 'pages' : size, wanted && mayExist);
  return isPdf && (!mayExist || picture.error) ? null : picture;
}
