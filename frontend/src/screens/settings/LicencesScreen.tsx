import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLicences, type Licensed } from '../../features/account/useLicences';
import { Screen } from '../../shared/navigation/Screen';
import { Column, ListRow, Loaded, Sheet, Text } from '../../shared/ui';
import { LongList } from '../../shared/ui/LongList';

export function LicencesScreen(): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState<Licensed>();
  return (
    <Screen title={t('settings.licences.title')} scrolls={false}>
      <Loaded read={useLicences()}>
        {(works) => (
          <LongList
            items={works}
            header={
              <Column padX="lg" padY="sm">
                <Text tone="muted">{t('settings.licences.intro')}</Text>
              </Column>
            }
            renderItem={(work) => (
              <ListRow title={work.id} subtitle={work.licence} onPress={() => setOpen(work)} />
            )}
          />
        )}
      </Loaded>
      {open && (
        <Sheet title={open.id} onClose={() => setOpen(undefined)}>
          <Text selectable>{open.text || t('settings.licences.noText', { licence: open.licence })}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
