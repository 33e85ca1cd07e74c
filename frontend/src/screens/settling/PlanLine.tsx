import type { Transfer } from '@fairpenny/core/settling';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../features/account/profile';
import { memberOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import type { PaymentDetails } from '../../features/settling/writes';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { space, TOUCH_TARGET } from '../../shared/theme';
import { Button, Card, Icon, Line, Text, useAction } from '../../shared/ui';
import { QrSheet } from './QrSheet';
import { RemindButton } from './RemindButton';
import { TransferRow } from './TransferList';
import { transferQr } from './transferQr';

interface LineProps {
  group: Group;
  transfer: Transfer;
}

function WhyNoQr({ group, transfer }: LineProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const inEuros = group.currency === 'EUR';
  if (inEuros && transfer.toMemberId === group.me.id) {
    return <Button kind="text" label={t('settling.qr.addIban')} onPress={() => navigator.navigate('Iban')} />;
  }
  return (
    <Text variant="bodySmall" tone="muted" align="right" style={styles.note}>
      {inEuros
        ? t('settling.qr.noIban', { name: memberOf(group, transfer.toMemberId).name })
        : t('settling.qr.notEuro')}
    </Text>
  );
}

export function PlanLine({
  group,
  transfer,
  onPay,
}: LineProps & { onPay(details: PaymentDetails): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const qr = transferQr(group, transfer, useProfile());
  const [showingQr, setShowingQr] = useState(false);
  const pay = useAction(onPay);
  const payOtherAmount = (): void =>
    navigator.navigate('NewPayment', {
      groupId: group.id,
      from: transfer.fromMemberId,
      to: transfer.toMemberId,
    });

  return (
    <>
      <Card>
        <TransferRow verb="pays" group={group} transfer={transfer} onPress={() => pay.run(transfer)} />
        <Line wrap justify="space-between" padX="xs">
          <Button kind="text" label={t('settling.otherAmount')} onPress={payOtherAmount} />
          <RemindButton group={group} transfer={transfer} />
          {qr ? (
            <Button
              kind="text"
              icon="qrcode"
              label={t('settling.qr.show')}
              onPress={() => setShowingQr(true)}
            />
          ) : (
            <WhyNoQr group={group} transfer={transfer} />
          )}
        </Line>
      </Card>

      {showingQr && qr && (
        <QrSheet
          group={group}
          transfer={transfer}
          qr={qr}
          onPaid={() => pay.run({ ...transfer, method: 'qr' })}
          onClose={() => setShowingQr(false)}
        />
      )}
    </>
  );
}

/** Keeps a paid line's place, so that the second tap of a double tap cannot land on the next line. */
export function PaidLine({ group, transfer }: LineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <TransferRow verb="paid" group={group} transfer={transfer} />
      <Line gap="sm" padX="lg" style={styles.recorded}>
        <Icon name="check-circle" tone="positive" />
        <Text variant="labelLarge" tone="positive">
          {t('settling.lineSettled')}
        </Text>
      </Line>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexGrow: 1, flexBasis: 120, paddingHorizontal: space.md, paddingVertical: space.xs },
  recorded: { minHeight: TOUCH_TARGET },
});
