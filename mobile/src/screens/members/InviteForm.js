import { useState } from 'react';
import { newInvite } from '../../../../domain/schemas/trips.js';
import { createInvite } from '../../api/members';
import { Button, Card, Notice, Text, TextField } from '../../components';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { space } from '../../theme';
import { UserPlus } from '../../theme/icons';
import { RoleChoice } from './RoleChoice';

export function InviteForm({ tripId, onInvited, onNeedsPlus }) {
  const { t } = useTranslation();
  const [earlier, setEarlier] = useState(null);
  const form = useForm({
    schema: newInvite,
    initial: { role: 'editor', label: '' },
    toInput: ({ role, label }) => (role === 'guest' ? { role: 'viewer', guest: true, label } : { role, label }),
    async onSubmit(input) {
      setEarlier(null);
      try {
        onInvited(await createInvite(tripId, input, { onEarlier: setEarlier }));
        form.set({ label: '' });
      } catch (error) {
        if (error.code !== 'needs_plus') throw error;
        onNeedsPlus();
      }
    },
  });
  const role = form.field('role');
  return (
    <Card style={{ gap: space.md }}>
      <Text variant="heading">{t('members.invite.heading')}</Text>
      <RoleChoice withGuest {...role} />
      <TextField
        label={t('members.invite.label')}
        placeholder={t('members.invite.labelExample')}
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.field('label')}
      />
      <Notice message={earlier && t(earlier.guest ? 'guests.link.earlier' : `sending.earlierInvite.${earlier.role}`)} />
      <Notice tone="danger" message={form.problem} />
      <Button
        title={t(role.value === 'guest' ? 'guests.link.create' : 'members.invite.create')}
        icon={UserPlus}
        busy={form.busy}
        onPress={form.submit}
      />
    </Card>
  );
}
