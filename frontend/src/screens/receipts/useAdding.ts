import { LIMITS } from '@fairpenny/core/limits';
import { assertRoomForReceipt } from '@fairpenny/core/receipts';
import { t } from 'i18next';
import { useState } from 'react';
import { Linking } from 'react-native';
import type { StagedReceipt } from '../../features/receipts/files';
import { stageReceipt } from '../../features/receipts/stage';
import { errorText } from '../../shared/i18n/errorText';
import { PICKERS, type PickedFile, type Source } from '../../shared/photos/pick';
import { releasePicked } from '../../shared/photos/pickedContent';
import { useSession } from '../../shared/session/session';
import type { Action } from '../../shared/ui';

export interface AddingHandlers {
  onAdd(staged: StagedReceipt): Promise<void>;
  onBusy?(busy: boolean): void;
}

export interface Problem {
  reason: string;
  fileName?: string;
  remedy?: Action;
}

interface Adding {
  /** Whether the sheet of sources is open. */
  choosing: boolean;
  setChoosing(choosing: boolean): void;
  pick(source: Source): void;
  /** How many picked files are still being prepared. */
  preparing: number;
  problems: Problem[];
  dismissProblems(): void;
}

const denial = (source: Source): Problem => ({
  reason: t(source === 'camera' ? 'receipts.cameraDenied' : 'receipts.photosDenied'),
  remedy: { label: t('receipts.openSettings'), onPress: () => void Linking.openSettings() },
});

/** Picks files and hands them on one by one. A file that cannot be taken does not keep the others out. */
export function useAdding(held: number, { onAdd, onBusy }: AddingHandlers): Adding {
  const session = useSession();
  const [choosing, setChoosing] = useState(false);
  const [preparing, setPreparing] = useState(0);
  const [problems, setProblems] = useState<Problem[]>([]);

  async function addAll(files: PickedFile[]): Promise<void> {
    let count = held;
    onBusy?.(true);
    for (const [index, file] of files.entries()) {
      setPreparing(Math.min(files.length - index, LIMITS.receiptsPerExpense - count));
      try {
        assertRoomForReceipt(count);
        await onAdd(await stageReceipt(session, file));
        count += 1;
      } catch (error) {
        const problem = { reason: errorText(error), fileName: file.name };
        setProblems((earlier) => [...earlier, problem]);
      }
    }
    setPreparing(0);
    onBusy?.(false);
    for (const { uri } of files) releasePicked(uri);
  }

  function pick(source: Source): void {
    setProblems([]);
    PICKERS[source](LIMITS.receiptsPerExpense - held)
      .finally(() => setChoosing(false))
      .then((picked) => (picked === 'denied' ? setProblems([denial(source)]) : addAll(picked)))
      .catch((error: unknown) => setProblems([{ reason: errorText(error) }]));
  }

  return { choosing, setChoosing, pick, preparing, problems, dismissProblems: () => setProblems([]) };
}
