import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Sheet } from '../../shared/ui';
import { ServerForm } from './ServerForm';

export function ServerRow({ serverUrl }: { serverUrl: string }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card>
        <ListRow
          icon="server-outline"
          title={t('auth.server.title')}
          value={serverUrl.replace('https://', '')}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && (
        <Sheet title={t('auth.server.title')} onClose={() => setOpen(false)}>
          <ServerForm onChosen={() => setOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
