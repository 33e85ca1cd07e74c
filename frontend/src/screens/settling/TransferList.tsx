import type { Transfer } from '@fairpenny/core/settling';
import type { ReactElement } from 'react';
import { memberOf } from '../../features/groups/names';
import type { Group } from '../../features/groups/queries';
import { Avatar, Card, Icon, Line, ListRow, Money } from '../../shared/ui';
import { transferText } from './wording';

export const partiesKey = ({ fromMemberId, toMemberId }: Transfer): string => `${fromMemberId}/${toMemberId}`;

interface TransferRowProps {
  verb: Parameters<typeof transferText>[0];
  group: Group;
  transfer: Transfer;
  onPress?(): void;
}

export function TransferRow({ verb, group, transfer, onPress }: TransferRowProps): ReactElement {
  return (
    <ListRow
      title={transferText(verb, group, transfer)}
      onPress={onPress}
      left={
        <Line>
          <Avatar person={memberOf(group, transfer.fromMemberId)} size={26} />
          <Icon name="arrow-right-thin" size={16} />
          <Avatar person={memberOf(group, transfer.toMemberId)} size={26} />
        </Line>
      }
      right={<Money variant="titleMedium" amountMinor={transfer.amountMinor} currency={group.currency} />}
    />
  );
}

export function TransferList({
  transfers,
  ...row
}: Pick<TransferRowProps, 'verb' | 'group'> & { transfers: readonly Transfer[] }): ReactElement {
  return (
    <Card>
      {transfers.map((transfer) => (
        <TransferRow key={partiesKey(transfer)} transfer={transfer} {...row} />
      ))}
    </Card>
  );
}
