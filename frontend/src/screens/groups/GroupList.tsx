import { groupBy } from '@fairpenny/core/collections';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadByGroup } from '../../features/comments/unread';
import type { ListedGroup } from '../../features/groups/overview';
import { Card, Chip, Line } from '../../shared/ui';
import { GroupRow } from './GroupRow';

/** Groups that stay out of the way until they are asked for. */
const DRAWERS = [
  { name: 'archived', icon: 'archive-outline' },
  { name: 'deleted', icon: 'trash-can-outline' },
] as const;

type Shelf = 'current' | (typeof DRAWERS)[number]['name'];

function shelfOf({ archived, deleted }: ListedGroup): Shelf {
  if (deleted) return 'deleted';
  return archived ? 'archived' : 'current';
}

export function GroupList({ groups }: { groups: readonly ListedGroup[] }): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadByGroup();
  const [opened, setOpened] = useState<Shelf>();
  const shelves = groupBy(groups, shelfOf);
  const drawers = DRAWERS.filter(({ name }) => shelves.has(name));

  function cardOf(shelf: Shelf): ReactNode {
    const rows = shelves
      .get(shelf)
      ?.map((group) => <GroupRow key={group.id} group={group} unread={unread[group.id]} />);
    return rows && <Card>{rows}</Card>;
  }

  return (
    <>
      {cardOf('current')}
      {drawers.length > 0 && (
        <Line gap="sm" justify="center" wrap>
          {drawers.map(({ name, icon }) => (
            <Chip
              key={name}
              icon={icon}
              label={t(`groups.${name}`, { number: shelves.get(name)?.length })}
              selected={name === opened}
              onPress={() => setOpened(name === opened ? undefined : name)}
            />
          ))}
        </Line>
      )}
      {opened && cardOf(opened)}
    </>
  );
}
