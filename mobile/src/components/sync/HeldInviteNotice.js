import { useNavigation } from '@react-navigation/native';
import { Button, Notice, Row } from '..';
import { useTranslation } from '../../i18n';
import { releaseInvite, useHeldInvite } from '../../store/heldInvite';
import { Ticket } from '../../theme/icons';

/** Leads back to an invite that was opened before signing in. */
export function HeldInviteNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invite } = useHeldInvite();
  if (!invite) return null;
  return (
    <Notice
      tone="action"
      icon={Ticket}
      message={t('members.join.held', { name: invite.invitedBy, title: invite.title })}
    >
      <Row wrap gap="xs">
        <Button
          small
          title={t('members.join.resume')}
          onPress={() => navigation.navigate('Join', { code: invite.code })}
        />
        <Button small kind="quiet" title={t('members.sync.dismiss')} onPress={releaseInvite} />
      </Row>
    </Notice>
  );
}
