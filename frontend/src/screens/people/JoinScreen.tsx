import type { InvitePreview } from '@fairpenny/core/api/invites';
import { hasCode } from '@fairpenny/core/errors';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { acceptInvite, useInvitePreview } from '../../features/people/invites';
import { errorText } from '../../shared/i18n/errorText';
import { Screen } from '../../shared/navigation/Screen';
import { useNavigator } from '../../shared/navigation/useNavigator';
import { useSession } from '../../shared/session/session';
import { Button, Column, Drawing, EmptyState, Loaded, Notice, Text } from '../../shared/ui';
import { SignInAgain } from '../sync/SignInAgain';
import { PlacePicker } from './PlacePicker';

interface InvitationProps {
  token: string;
  preview: InvitePreview;
  onOutdated(): void;
}

function Invitation({ token, preview, onOutdated }: InvitationProps): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const session = useSession();
  const { kind, scopeId, joined, personal, places } = preview;
  const asks = kind === 'group' && !personal && places.length > 0;
  const [choice, setChoice] = useState<string | null | undefined>(
    places.find(({ heldBefore }) => personal || heldBefore)?.id,
  );
  const place = places.find(({ id }) => id === choice);

  function enter(): void {
    if (kind === 'group') navigator.replace('Group', { groupId: scopeId });
    else navigator.replace('Households');
  }
  const join = useMutation({
    mutationFn: () => acceptInvite(session, { token, memberId: place?.id ?? null }),
    onError: (error) => hasCode(error, 'place_taken') && onOutdated(),
  });

  const footer = joined ? (
    <Button label={t('common.open')} onPress={enter} />
  ) : (
    <>
      {join.error && <Notice kind="error" text={errorText(join.error)} />}
      <Button
        label={place ? t('people.join.as', { name: place.name }) : t('people.join.action')}
        disabled={asks && !place && choice !== null}
        busy={join.isPending}
        onPress={() => join.mutate(undefined, { onSuccess: enter })}
      />
    </>
  );
  const meaning = personal ? 'personal' : kind;

  return (
    <Screen title={t('people.join.title')} footer={footer}>
      <Column align="center" justify="center" gap="sm" padX="lg" style={!asks && styles.fill}>
        <Drawing scene="people" />
        <Text variant="bodyLarge" tone="muted" align="center">
          {joined ? t('people.join.already') : t('people.join.invitedBy', { name: preview.inviterName })}
        </Text>
        <Text role="heading" aria-level={2} variant="headlineMedium" align="center">
          {preview.name}
        </Text>
        {!joined && (
          <Text tone="muted" align="center">
            {t(`people.join.meaning.${asks ? 'choice' : meaning}`, { name: place?.name })}
          </Text>
        )}
      </Column>
      {asks && <PlacePicker places={places} value={choice} onChange={setChoice} />}
    </Screen>
  );
}

export function JoinScreen({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const read = useInvitePreview(token);
  const { data, error, refetch } = read;
  if (data && !error) return <Invitation key={token} token={token} preview={data} onOutdated={refetch} />;

  return (
    <Screen title={t('people.join.title')}>
      <SignInAgain />
      {hasCode(error, 'invite_invalid') || hasCode(error, 'place_taken') ? (
        <EmptyState scene="search" title={t('people.join.ended')} text={errorText(error)}>
          <Button
            kind="soft"
            label={t('people.join.toGroups')}
            onPress={() => navigator.popTo('Home', { screen: 'Groups' })}
          />
        </EmptyState>
      ) : (
        <Loaded read={read}>{() => null}</Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
