import { credentials } from '../../../../domain/schemas/auth.js';
import { signIn } from '../../api/account';
import { Button, Notice, TextField } from '../../components';
import { LanguageButton } from '../../components/ui/LanguageChoice';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { useSession } from '../../store/session';
import { EmailField, useGreeting, Welcome } from './Welcome';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const greeting = useGreeting();
  const endedBecause = useSession((session) => session.endedBecause);
  const form = useForm({
    schema: credentials,
    initial: { email: '', password: '' },
    onSubmit: signIn,
  });
  return (
    <Welcome title={t('common.appName')} message={greeting}>
      <Notice message={endedBecause && t(`auth.ended.${endedBecause}`)} />
      <EmailField {...form.field('email')} />
      <TextField
        label={t('auth.password')}
        secureTextEntry
        autoComplete="current-password"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      <Notice tone="danger" message={form.problem} />
      <Button title={t('auth.signIn')} busy={form.busy} onPress={form.submit} />
      <Button title={t('auth.toRegister')} kind="soft" onPress={() => navigation.navigate('Register')} />
      <Button title={t('auth.forgotten')} kind="plain" onPress={() => navigation.navigate('Recover')} />
      <LanguageButton />
    </Welcome>
  );
}
