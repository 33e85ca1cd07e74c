import { GROUP_TYPES, type GroupType } from '@fairpenny/core/tables';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radius, space, TOUCH_TARGET, useColors } from '../../shared/theme';
import { Icon, Line, Tappable, Text } from '../../shared/ui';
import { TYPE_ICONS } from './typeIcons';

interface TypePickerProps {
  value: GroupType;
  onChange(type: GroupType): void;
}

export function TypePicker({ value, onChange }: TypePickerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Line role="radiogroup" aria-label={t('groups.type')} gap="xs" align="stretch" wrap>
      {GROUP_TYPES.map((type) => {
        const chosen = type === value;
        const tone = chosen ? 'accent' : 'muted';
        const look = chosen
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
        return (
          <Tappable
            key={type}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(type)}
            style={[styles.tile, look]}
          >
            <Icon name={TYPE_ICONS[type]} size={24} tone={tone} />
            <Text variant="labelSmall" tone={tone}>
              {t(`groups.types.${type}`)}
            </Text>
          </Tappable>
        );
      })}
    </Line>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderRadius: radius.md,
  },
});
