import { groupBy } from '@fairpenny/core/collections';
import { useLinkTo } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReceivedNotices, type ReceivedNotice } from '../../features/notifications/queries';
import { useFormat } from '../../shared/i18n/format';
import { useSession } from '../../shared/session/session';
import { Card, Column, IconButton, IconTile, Line, ListRow, Text, useAction } from '../../shared/ui';

/** `repeats` are all the notices that the card stands for. They go together. */
function NoticeCard({
  notice,
  repeats,
}: {
  notice: ReceivedNotice;
  repeats: ReceivedNotice[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { store } = useSession();
  const linkTo = useLinkTo();
  const dismiss = useAction(() => store.edit((edit) => edit.remove('notices', repeats)));
  const details = (
    <>
      {notice.body ? <Text numberOfLines={4}>{notice.body}</Text> : null}
      <Text variant="bodySmall" tone="muted">
        {notice.senderName ?? t('common.someone')} · {format.moment(notice.createdAt)}
      </Text>
    </>
  );
  return (
    <Card>
      <Line>
        <Column grow>
          <ListRow
            left={<IconTile name="bell-ring-outline" />}
            title={notice.title}
            subtitle={details}
            right={null}
            onPress={() => {
              dismiss.run();
              linkTo(notice.path);
            }}
          />
        </Column>
        <Column padX="xs">
          <IconButton icon="close" label={t('notifications.dismiss')} onPress={dismiss.run} />
        </Column>
      </Line>
    </Card>
  );
}

/** What others have sent, for those whose notifications are off. A repeated reminder shows once. */
export function ReceivedNotices(): ReactNode {
  const alike = groupBy(useReceivedNotices(), ({ createdBy, path }) => createdBy + path);
  return [...alike].map(
    ([key, repeats]) => repeats[0] && <NoticeCard key={key} notice={repeats[0]} repeats={repeats} />,
  );
}
