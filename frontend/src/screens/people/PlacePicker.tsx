import type { InvitePreview } from '@fairpenny/core/api/invites';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Card, Column, Icon, IconTile, ListRow, Section } from '../../shared/ui';

interface PlacePickerProps {
  places: InvitePreview['places'];
  /** Null for someone new, and undefined until the user has chosen. */
  value: string | null | undefined;
  onChange(memberId: string | null): void;
}

export function PlacePicker({ places, value, onChange }: PlacePickerProps): ReactElement {
  const { t } = useTranslation();
  const radio = (memberId: string | null) => {
    const chosen = memberId === value;
    return {
      role: 'radio',
      'aria-checked': chosen,
      right: <Icon name={chosen ? 'radiobox-marked' : 'radiobox-blank'} tone={chosen ? 'accent' : 'muted'} />,
      onPress: () => onChange(memberId),
    } as const;
  };
  return (
    <Section title={t('people.join.which')}>
      <Column role="radiogroup" aria-label={t('people.join.which')}>
        <Card>
          {places.map((place) => (
            <ListRow
              key={place.id}
              left={<Avatar person={place} />}
              title={place.name}
              subtitle={place.heldBefore ? t('people.join.heldBefore') : undefined}
              {...radio(place.id)}
            />
          ))}
          <ListRow
            left={<IconTile name="account-plus-outline" size={36} />}
            title={t('people.join.someoneNew')}
            {...radio(null)}
          />
        </Card>
      </Column>
    </Section>
  );
}
