import { useMutation } from '@tanstack/react-query';
import { guestPath } from '../../../../domain/trips/members.js';
import { changeGuestLink, removeMember } from '../../api/members';
import { Button, Notice, Sheet, Stack, SwitchRow, Text, toast } from '../../components';
import { useTranslation } from '../../i18n';
import { serverUrl } from '../../services/serverAddress';
import { shareLink } from '../../services/share';
import { Check, Share2 as Share } from '../../theme/icons';
import { LinkCode } from './LinkCode';

const CHOICES = ['privateNotes', 'bookings', 'mayJoin'];

function Choice({ guest, name }) {
  const { t } = useTranslation();
  const change = useMutation({
    mutationFn: (value) => changeGuestLink(guest, { [name]: value }),
    scope: { id: guest.id },
  });
  return (
    <>
      <SwitchRow
        title={t(`guests.link.${name}.title`)}
        detail={t(`guests.link.${name}.detail`)}
        value={change.isPending ? change.variables : guest[name]}
        onChange={change.mutate}
      />
      <Notice tone="danger" message={change.error?.message} />
    </>
  );
}

export function GuestSheet({ guest, url = serverUrl + guestPath(guest.guestToken), tripTitle, onClose }) {
  const { t } = useTranslation();
  const share = useMutation({
    mutationFn: () => shareLink({ title: t('guests.link.message', { title: tripTitle }), url }),
  });
  const revoke = useMutation({
    mutationFn: () => removeMember(guest),
    onSuccess: () => toast(t('guests.link.revoked')),
  });
  return (
    <Sheet
      kicker={tripTitle}
      title={guest.label ? t('guests.link.for', { label: guest.label }) : t('guests.link.unlabelled')}
      onClose={onClose}
    >
      <LinkCode url={url} label={t('guests.link.qr')} />
      <Text variant="meta" center>
        {t('guests.link.terms')}
      </Text>
      <Button
        title={t(share.data ? 'members.invite.linkCopied' : 'members.invite.share')}
        icon={share.data ? Check : Share}
        onPress={() => share.mutate()}
      />
      <Notice tone="danger" message={share.error && t('members.invite.shareFailed', { url })} />
      <Stack gap="none">
        {CHOICES.map((name) => (
          <Choice key={name} guest={guest} name={name} />
        ))}
      </Stack>
      <Notice tone="danger" message={revoke.error?.message} />
      <Button
        small
        title={t('members.invite.revoke')}
        kind="danger"
        busy={revoke.isPending}
        onPress={() => revoke.mutate()}
      />
    </Sheet>
  );
}
