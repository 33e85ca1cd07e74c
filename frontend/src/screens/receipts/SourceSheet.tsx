import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ActionSheetIOS } from 'react-native';
import type { Source } from '../../shared/photos/pick';
import { Card, Icon, IconTile, layoutStyles, Line, ListRow, Sheet, Text } from '../../shared/ui';

const SOURCES = [
  ['camera', 'camera-outline'],
  ['library', 'image-multiple-outline'],
  ['files', 'file-document-outline'],
] as const;

export function SourceSheet({
  onPick,
  onClose,
}: {
  onPick(source: Source): void;
  onClose(): void;
}): ReactElement {
  return (
    <Sheet title={t('receipts.add')} onClose={onClose}>
      <Card>
        {SOURCES.map(([source, icon]) => (
          <ListRow
            key={source}
            left={<IconTile name={icon} />}
            title={t(`receipts.sources.${source}`)}
            right={null}
            onPress={() => onPick(source)}
          />
        ))}
      </Card>
      <Line gap="sm" padX="xs">
        <Icon name="map-marker-off-outline" size={18} />
        <Text variant="bodySmall" tone="muted" style={layoutStyles.grow}>
          {t('receipts.privacy')}
        </Text>
      </Line>
    </Sheet>
  );
}

/** On iOS a picker answers before it has closed, and a sheet of ours closed beneath it would block every touch. */
export function askSourceOnIos(onPick: (source: Source) => void): void {
  const options = [...SOURCES.map(([source]) => t(`receipts.sources.${source}`)), t('common.cancel')];
  ActionSheetIOS.showActionSheetWithOptions(
    { options, message: t('receipts.privacy'), cancelButtonIndex: SOURCES.length },
    (index) => {
      const source = SOURCES[index]?.[0];
      if (source) onPick(source);
    },
  );
}
