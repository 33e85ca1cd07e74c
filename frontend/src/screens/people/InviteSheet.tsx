import { dayOf } from '@fairpenny/core/dates';
import type { Circle, Member } from '@fairpenny/core/members';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { revokeInvites, useInviteLink } from '../../features/people/invites';
import { copyText, shareText } from '../../shared/device/shareText';
import { useFormat } from '../../shared/i18n/format';
import { useSession } from '../../shared/session/session';
import {
  Button,
  Card,
  confirm,
  ListRow,
  Loaded,
  notify,
  QrCode,
  Sheet,
  Text,
  useAction,
} from '../../shared/ui';
import { MailInviteSheet } from './MailInviteSheet';

interface InviteSheetProps extends Pick<Circle, 'kind' | 'root'> {
  /** The one placeholder to invite. */
  place?: Member;
  onClose(): void;
}

export function InviteSheet({ kind, root, place, onClose }: InviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const session = useSession();
  const [mailing, setMailing] = useState(false);
  const request = { scopeId: root.id, memberId: place?.id ?? null };
  const link = useInviteLink(request);
  const names = { scope: root.name, name: place?.name };
  const share = useAction(() => shareText(t('people.invite.message', { ...names, url: link.data?.url })));
  const revoke = useAction(async () => {
    const sure = await confirm({
      title: t('people.invite.revokeTitle'),
      text: t('people.invite.revokeText', names),
      confirmLabel: t('people.invite.revokeConfirm'),
      danger: true,
    });
    if (!sure) return;
    await revokeInvites(session, root.id);
    onClose();
    notify(t('people.invite.revoked'));
  });

  return (
    <Sheet
      title={t(place ? 'people.invite.person' : 'people.invite.title', names)}
      onClose={onClose}
      tall={!link.data}
      footer={
        link.data && (
          <Button icon="share-variant-outline" label={t('people.invite.share')} onPress={share.run} />
        )
      }
    >
      <Loaded read={link}>
        {({ url, expiresAt }) => (
          <>
            <QrCode value={url} label={t('people.invite.qr')} />
            <Text tone="muted" align="center">
              {t(`people.invite.terms.${place ? 'personal' : kind}`, {
                ...names,
                day: format.day(dayOf(expiresAt)),
              })}
            </Text>
            <Card>
              <ListRow
                icon="content-copy"
                title={t('people.invite.copy')}
                aria-label={t('people.invite.copy')}
                subtitle={
                  <Text selectable variant="bodySmall" tone="muted" numberOfLines={1}>
                    {url}
                  </Text>
                }
                right={null}
                onPress={() => void copyText(url)}
              />
              <ListRow
                icon="email-outline"
                title={t('people.invite.mail')}
                onPress={() => setMailing(true)}
              />
              <ListRow
                icon="link-variant-off"
                title={t('people.invite.revoke')}
                right={null}
                onPress={revoke.run}
              />
            </Card>
          </>
        )}
      </Loaded>
      {mailing && <MailInviteSheet request={request} onClose={() => setMailing(false)} />}
    </Sheet>
  );
}
