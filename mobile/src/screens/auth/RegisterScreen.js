import { useState } from 'react';
import { LIMITS } from '../../../../domain/limits.js';
import { registration } from '../../../../domain/schemas/auth.js';
import { register } from '../../api/account';
import { Button, Notice, TextField } from '../../components';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { useHeldInvite } from '../../store/heldInvite';
import { EmailField, useGreeting, Welcome } from './Welcome';

export default function RegisterScreen({ navigation }) {
  const { t } = useTranslation();
  const greeting = useGreeting();
  const { invite } = useHeldInvite();
  // Most servers need no invite, so the field appears only once this one has asked for it.
  const [asksForInvite, setAsksForInvite] = useState(false);
  const form = useForm({
    schema: registration,
    initial: { displayName: '', email: '', password: '', inviteCode: invite?.code ?? '' },
    onSubmit: (input) =>
      register(input).catch((error) => {
        if (error.code === 'invite_needed') setAsksForInvite(true);
        throw error;
      }),
  });
  return (
    <Welcome title={t('auth.register')} message={greeting}>
      <TextField label={t('auth.name')} hint={t('auth.nameHint')} autoComplete="name" {...form.field('displayName')} />
      <EmailField {...form.field('email')} />
      <TextField
        label={t('auth.password')}
        hint={t('auth.passwordHint', { count: LIMITS.passwordMin })}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {asksForInvite && (
        <TextField
          label={t('auth.inviteCode')}
          hint={t('auth.inviteCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={form.submit}
          {...form.field('inviteCode')}
        />
      )}
      <Notice tone="danger" message={form.problem} />
      <Button title={t('auth.register')} busy={form.busy} onPress={form.submit} />
      <Button title={t('auth.toSignIn')} kind="plain" onPress={() => navigation.popTo('SignIn')} />
    </Welcome>
  );
}
