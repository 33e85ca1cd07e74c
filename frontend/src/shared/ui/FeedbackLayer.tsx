import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';
import { COLUMN_WIDTH, radius, space, useColors } from '../theme';
import { Button } from './Button';
import { notifyError, useFeedback, type Question } from './feedback';
import { Column, Line } from './layout';
import { ignoreSecondTap, TapShield } from './TapShield';
import { Text } from './Text';

const PLAIN_MS = 4000;
const WITH_ACTION_MS = 8000;
/** Clears a tab bar with a floating button above it. */
const SNACK_BOTTOM = 136;

/** iOS cannot close two modals at once, as answering "Discard" in a sheet would, so there it is a plain layer. */
function Overlay({
  label,
  onClose,
  children,
}: {
  label: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  useEffect(() => (Platform.OS === 'ios' ? Keyboard.dismiss() : undefined), []);
  return Platform.OS === 'ios' ? (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

function Dialog({
  title,
  text,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}: Question & { answer(yes: boolean): void }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Overlay label={title} onClose={() => answer(false)}>
      <Column grow align="center" justify="center" pad="xl" style={{ backgroundColor: colors.backdrop }}>
        <Column gap="md" pad="xl" style={[styles.dialog, { backgroundColor: colors.surface }]}>
          <Text role="heading" aria-level={2} variant="titleLarge">
            {title}
          </Text>
          {text ? (
            <Text variant="bodyLarge" tone="muted">
              {text}
            </Text>
          ) : null}
          <Line wrap justify="flex-end" gap="sm">
            <Button kind="text" label={cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
            <Button danger={danger} label={confirmLabel} onPress={() => answer(true)} />
          </Line>
        </Column>
      </Column>
    </Overlay>
  );
}

const useLayers = create<{ ids: string[] }>(() => ({ ids: [] }));

/** Shows the snackbar and the question. The app and each open sheet have one, and only the topmost draws. */
export function FeedbackLayer(): ReactNode {
  const id = useId();
  const { snack, question } = useFeedback();
  const isTopmost = useLayers(({ ids }) => ids.at(-1) === id);
  useEffect(() => {
    useLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  if (!isTopmost) return null;

  const action = snack?.action;
  return (
    <>
      {snack && (
        <Snackbar
          key={snack.number}
          visible
          duration={action ? WITH_ACTION_MS : PLAIN_MS}
          onDismiss={() => useFeedback.setState((state) => (state.snack === snack ? { snack: null } : state))}
          action={
            action && {
              label: action.label,
              onPress() {
                ignoreSecondTap();
                Promise.resolve(action.run()).catch(notifyError);
              },
            }
          }
          wrapperStyle={styles.snackPlace}
          style={styles.snack}
        >
          {snack.text}
        </Snackbar>
      )}
      {question && <Dialog {...question} />}
      <TapShield />
    </>
  );
}

const styles = StyleSheet.create({
  dialog: { width: '100%', maxWidth: 420, borderRadius: radius.xl },
  snackPlace: { bottom: SNACK_BOTTOM, alignItems: 'center', paddingHorizontal: space.lg },
  snack: { width: '100%', maxWidth: COLUMN_WIDTH - 2 * space.lg, borderRadius: radius.md },
});
