import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '../../shared/theme';
import { IconTile, ListRow, type IconName } from '../../shared/ui';

interface SourceRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Takes the subtitle's place while the tap is being answered. */
  busyText?: string | false;
  disabled?: boolean;
  onPress(): void;
}

/** Somewhere that rows can come from. */
export function SourceRow({
  icon,
  subtitle,
  busyText,
  disabled,
  onPress,
  title,
}: SourceRowProps): ReactElement {
  const { primary } = useColors();
  return (
    <ListRow
      left={<IconTile name={icon} />}
      title={title}
      subtitle={busyText || subtitle}
      right={busyText ? <ActivityIndicator color={primary} aria-label={busyText} /> : undefined}
      disabled={disabled}
      onPress={busyText ? undefined : onPress}
    />
  );
}
