import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadByGroup } from '../../features/comments/unread';
import type { ListedGroup } from '../../features/groups/overview';
import { Card, Icon, ListRow, type IconName } from '../../shared/ui';
import { GroupRow } from './GroupRow';

/** Groups that stay out of the way until they are asked for. */
function Drawer({ title, icon, rows }: { title: string; icon: IconName; rows: ReactElement[] }): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  if (rows.length === 0) return null;
  return (
    <Card>
      <ListRow
        icon={icon}
        title={title}
        value={String(rows.length)}
        right={
          <Icon
            name={open ? 'chevron-up' : 'chevron-down'}
            size={20}
            label={t(open ? 'groups.hide' : 'groups.show')}
          />
        }
        onPress={() => setOpen(!open)}
      />
      {open && rows}
    </Card>
  );
}

export function GroupList({ groups }: { groups: readonly ListedGroup[] }): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadByGroup();
  const rowsOf = (belongs: (group: ListedGroup) => boolean): ReactElement[] =>
    groups
      .filter(belongs)
      .map((group) => <GroupRow key={group.id} group={group} unread={unread[group.id]} />);
  const current = rowsOf(({ archived, deleted }) => !archived && !deleted);
  return (
    <>
      {current.length > 0 && <Card>{current}</Card>}
      <Drawer
        icon="archive-outline"
        title={t('groups.archived')}
        rows={rowsOf(({ archived, deleted }) => archived && !deleted)}
      />
      <Drawer icon="trash-can-outline" title={t('groups.deleted')} rows={rowsOf(({ deleted }) => deleted)} />
    </>
  );
}
