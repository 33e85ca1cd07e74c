import { tokenIn } from '@fairpenny/core/api/invites';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../shared/forms';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { Button, Sheet } from '../../shared/ui';

/** For a link that did not open the app by itself, as with a self-hosted server or an installed web app. */
export function PasteInviteSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [text, setText] = useState('');
  const [tried, setTried] = useState(false);
  const token = tokenIn(text);

  function submit(): void {
    if (!token) return setTried(true);
    onClose();
    navigator.navigate('Join', { token });
  }

  return (
    <Sheet
      title={t('people.paste.title')}
      onClose={onClose}
      footer={<Button label={t('common.continue')} onPress={submit} />}
    >
      <TextField
        label={t('people.paste.label')}
        hint={t('people.paste.hint')}
        error={tried && !token ? t('people.paste.notALink') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submit}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
    </Sheet>
  );
}
