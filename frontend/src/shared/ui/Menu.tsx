import type { ReactElement } from 'react';
import type { Action } from './Button';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export type MenuItem = Action & { danger?: boolean; detail?: string };

/** Items that are `false` are left out. */
type Items = readonly (MenuItem | false)[];

export function Menu({ items }: { items: Items }): ReactElement {
  return (
    <Card>
      {items
        .filter((item) => item !== false)
        .map(({ label, detail, ...row }) => (
          <ListRow key={label} title={label} subtitle={detail} right={null} {...row} />
        ))}
    </Card>
  );
}

export function MenuSheet({
  title,
  items,
  onClose,
}: {
  title: string;
  items: Items;
  onClose(): void;
}): ReactElement {
  const closing = (item: MenuItem): MenuItem => ({
    ...item,
    onPress() {
      onClose();
      item.onPress();
    },
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <Menu items={items.map((item) => item && closing(item))} />
    </Sheet>
  );
}
