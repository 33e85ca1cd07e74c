import type { ModalProps } from 'react-native';

export interface SheetStacking {
  modalProps: Pick<ModalProps, 'aria-hidden' | 'onShow'>;
  /** Whether the sheet's content may be put in. */
  isReady: boolean;
}

/** A phone gives each sheet a window of its own, and sees to the focus and the screen reader itself. */
export const useSheetStacking = (): SheetStacking => ({ modalProps: {}, isReady: true });
