import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { StyleSheet } from 'react-native';
import { formatInviteCode, INVITE_DAYS, invitePath } from '../../../../domain/trips/members.js';
import { serverUrl } from '../../services/serverAddress';
import { hasExpired, removeMember, resendInvite } from '../../api/members';
import { Button, Notice, Row, Sheet, Stack, Text, toast } from '../../components';
import { useTranslation } from '../../i18n';
import { shareLink } from '../../services/share';
import { Check, Copy, RefreshCw, Share2 as Share } from '../../theme/icons';
import { LinkCode } from './LinkCode';
import { expiryText } from './MemberRow';
import { RoleChanger } from './RoleChoice';

function WaysToSend({ invite, url, tripTitle }) {
  const { t } = useTranslation();
  const code = formatInviteCode(invite.inviteCode);
  const share = useMutation({
    mutationFn: () => shareLink({ title: t('members.invite.message', { title: tripTitle }), url }),
  });
  const copy = useMutation({ mutationFn: () => setStringAsync(code) });
  return (
    <Stack gap="sm">
      <LinkCode url={url} label={t('members.invite.qr')} />
      <Text variant="title" center selectable role={undefined} style={styles.code}>
        {code}
      </Text>
      <Text variant="meta" center>
        {t('members.invite.terms', { expiry: expiryText(invite) })}
      </Text>
      <Row wrap>
        <Button
          title={t(share.data ? 'members.invite.linkCopied' : 'members.invite.share')}
          icon={share.data ? Check : Share}
          style={styles.half}
          onPress={() => share.mutate()}
        />
        <Button
          title={t(copy.data ? 'members.invite.codeCopied' : 'members.invite.copy')}
          icon={copy.data ? Check : Copy}
          kind="soft"
          style={styles.half}
          onPress={() => copy.mutate()}
        />
      </Row>
      {(share.error || copy.error) && <Notice tone="danger" message={t('members.invite.shareFailed', { url })} />}
    </Stack>
  );
}

export function InviteSheet({ invite, url, tripTitle, onNeedsPlus, onClose }) {
  const { t } = useTranslation();
  const expired = hasExpired(invite);
  const resend = useMutation({
    mutationFn: () => resendInvite(invite),
    onError(error) {
      if (error.code !== 'needs_plus') return;
      onClose();
      onNeedsPlus();
    },
  });
  const revoke = useMutation({
    mutationFn: () => removeMember(invite),
    onSuccess: () => toast(t('members.invite.revoked')),
  });
  return (
    <Sheet
      kicker={tripTitle}
      title={invite.label ? t('members.invite.for', { label: invite.label }) : t('members.invite.unlabelled')}
      onClose={onClose}
    >
      {expired ? (
        <Notice tone="warning" title={expiryText(invite)} message={t('members.invite.expiredHint')} />
      ) : (
        <WaysToSend invite={invite} url={url ?? serverUrl + invitePath(invite.inviteCode)} tripTitle={tripTitle} />
      )}
      <RoleChanger member={invite} />
      {resend.isSuccess && <Notice tone="action" message={t('members.invite.resent', { count: INVITE_DAYS })} />}
      <Notice tone="danger" message={(resend.error ?? revoke.error)?.message} />
      <Row wrap>
        <Button
          small
          title={t('members.invite.resend')}
          icon={RefreshCw}
          kind={expired ? 'primary' : 'secondary'}
          busy={resend.isPending}
          style={styles.half}
          onPress={() => resend.mutate()}
        />
        <Button
          small
          title={t('members.invite.revoke')}
          kind="danger"
          busy={revoke.isPending}
          style={styles.half}
          onPress={() => revoke.mutate()}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
  half: { flexGrow: 1, flexBasis: 130 },
});
