import { unique } from '@fairpenny/core/collections';
import type { Transfer } from '@fairpenny/core/settling';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGroup, type Group } from '../../features/groups/queries';
import { usePlan } from '../../features/settling/queries';
import { recordPayment, type PaymentDetails } from '../../features/settling/writes';
import { shareText } from '../../shared/device/shareText';
import { useFormat } from '../../shared/i18n/format';
import { LoadedScreen, Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import {
  Button,
  EmptyState,
  IconButton,
  ignoreSecondTap,
  Loaded,
  notifyWithUndo,
  Text,
} from '../../shared/ui';
import { BalanceSheet } from './BalanceSheet';
import { DuplicateNotices } from './DuplicateNotices';
import { PaidLine, PlanLine } from './PlanLine';
import { partiesKey } from './TransferList';
import { planText } from './wording';

/** A line that was paid on this screen, and the plan that it was part of. */
interface Paid {
  transfer: Transfer;
  plan: Transfer[];
}

function Plan({ group, plan }: { group: Group; plan: Transfer[] }): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const [paid, setPaid] = useState<Paid[]>([]);
  // Another line's payment can change the plan while this one is being stored.
  const latest = useRef(plan);
  useEffect(() => void (latest.current = plan), [plan]);

  async function pay(transfer: PaymentDetails): Promise<void> {
    const payment = await recordPayment(store, group, transfer);
    const entry = { transfer, plan: latest.current };
    setPaid((earlier) => [...earlier, entry]);
    notifyWithUndo(t('settling.recorded'), async () => {
      await store.edit((edit) => edit.remove('payments', [payment]));
      setPaid((earlier) => earlier.filter((other) => other !== entry));
    });
  }

  const places = unique([...paid.flatMap((entry) => entry.plan), ...plan].map(partiesKey));
  return (
    <>
      {places.length > 0 && <Text tone="muted">{t('settling.hint')}</Text>}
      {places.map((key) => {
        const open = plan.find((line) => partiesKey(line) === key);
        const done = paid.findLast((entry) => partiesKey(entry.transfer) === key);
        if (open && done?.plan !== plan)
          return <PlanLine key={key} group={group} transfer={open} onPay={pay} />;
        return done && <PaidLine key={key} group={group} transfer={done.transfer} />;
      })}
      {plan.length === 0 && (
        <EmptyState scene="even" title={t('settling.evenTitle')} text={t('settling.evenText')} />
      )}
    </>
  );
}

export function SettleUpScreen({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const planRead = usePlan(groupId);
  const lines = planRead.data ?? [];
  const [explaining, setExplaining] = useState(false);
  useLayoutEffect(ignoreSecondTap, []);

  return (
    <LoadedScreen read={useGroup(groupId)}>
      {(group) => (
        <Screen
          title={t('settling.title')}
          subtitle={group.name}
          actions={
            lines.length > 0 && (
              <IconButton
                icon="share-variant-outline"
                label={t('settling.sharePlan')}
                onPress={() => void shareText(planText(group, lines, format))}
              />
            )
          }
          footer={
            group.members.length > 1 && (
              <Button
                kind="soft"
                icon="plus"
                label={t('settling.recordOther')}
                onPress={() => navigator.navigate('NewPayment', { groupId })}
              />
            )
          }
        >
          <Loaded read={planRead}>{(plan) => <Plan group={group} plan={plan} />}</Loaded>
          <DuplicateNotices group={group} />
          {group.me.balanceMinor !== 0 && (
            <Button
              kind="text"
              icon="help-circle-outline"
              label={t(group.me.balanceMinor < 0 ? 'settling.why.owe' : 'settling.why.get')}
              onPress={() => setExplaining(true)}
            />
          )}
          {explaining && (
            <BalanceSheet group={group} member={group.me} onClose={() => setExplaining(false)} />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
