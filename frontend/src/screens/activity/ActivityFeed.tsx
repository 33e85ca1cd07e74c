import { dayOf } from '@fairpenny/core/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeActivity, wordingOf, type Description } from '../../features/activity/describe';
import { useDirectory, type Directory } from '../../features/activity/directory';
import { useFeed, type FeedEntry } from '../../features/activity/queries';
import { useUnreadCommentIds } from '../../features/comments/unread';
import { useFormat } from '../../shared/i18n/format';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Avatar, EmptyState, IconTile, ListRow, Loaded, Tag, Text } from '../../shared/ui';
import { LongList } from '../../shared/ui/LongList';
import { ChangeSheet } from './ChangeSheet';
import { DifferenceLines } from './DifferenceLines';

interface FeedRowProps {
  entry: FeedEntry;
  directory: Directory;
  namesScope: boolean;
  unread: boolean;
  onPress(entry: FeedEntry, description: Description): void;
}

function FeedRow({ entry, directory, namesScope, unread, onPress }: FeedRowProps): ReactElement {
  const { t } = useTranslation();
  const context = directory.contextFor(entry.scopeId, entry.names);
  const description = describeActivity(entry, context);
  const facts = [
    description.differences.length === 0 && description.amount,
    namesScope && directory.scopeName(entry.scopeId),
    context.format.time(entry.createdAt),
  ];
  return (
    <ListRow
      left={
        description.actor ? <Avatar person={description.actor} /> : <IconTile name="autorenew" size={36} />
      }
      title={description.sentence}
      subtitle={
        <>
          <DifferenceLines differences={description.differences} />
          <Text variant="bodySmall" tone="muted">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </>
      }
      right={unread && <Tag label={t('activity.new')} />}
      onPress={() => onPress(entry, description)}
    />
  );
}

/** One group's or household's feed, or without a scope, all of them. */
export function ActivityFeed({ scopeId }: { scopeId?: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const navigator = useNavigator();
  const feed = useFeed(scopeId);
  const directory = useDirectory();
  const unreadIds = useUnreadCommentIds();
  const [shown, setShown] = useState<{ activity: FeedEntry; description: Description }>();

  function show(activity: FeedEntry, description: Description): void {
    // People have no screen of their own. They are listed with their group or household.
    const home = activity.refTable === 'members' && directory?.rootTable(activity.scopeId);
    const { open } = wordingOf(home || activity.refTable);
    const isDeletion = activity.kind === 'deleted' || activity.after.deleted;
    if (open && !isDeletion && description.differences.length === 0) open(activity, navigator);
    else setShown({ activity, description });
  }

  return (
    <>
      <Loaded read={feed}>
        {(entries) =>
          directory && (
            <LongList
              items={entries}
              onEndReached={feed.loadMore}
              empty={
                <EmptyState scene="talk" title={t('activity.emptyTitle')} text={t('activity.emptyText')} />
              }
              headingOf={(entry) => format.relativeDay(dayOf(entry.createdAt))}
              renderItem={(entry) => (
                <FeedRow
                  entry={entry}
                  directory={directory}
                  namesScope={!scopeId}
                  unread={unreadIds.has(entry.refId)}
                  onPress={show}
                />
              )}
            />
          )
        }
      </Loaded>
      {shown && <ChangeSheet {...shown} onClose={() => setShown(undefined)} />}
    </>
  );
}
