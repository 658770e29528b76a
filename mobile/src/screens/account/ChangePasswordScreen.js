import { LIMITS } from '../../../../domain/limits.js';
import { passwordChange } from '../../../../domain/schemas/auth.js';
import { changePassword } from '../../api/account';
import { Button, Notice, Page, TextField, toast } from '../../components';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';

export default function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: passwordChange,
    initial: { currentPassword: '', newPassword: '' },
    async onSubmit(passwords) {
      await changePassword(passwords);
      toast(t('account.password.done'));
      leaveScreen(navigation);
    },
  });
  return (
    <Page
      title={t('account.links.ChangePassword')}
      footer={<Button title={t('account.password.save')} busy={form.busy} onPress={form.submit} />}
    >
      <TextField
        label={t('account.password.current')}
        secureTextEntry
        autoComplete="current-password"
        {...form.field('currentPassword')}
      />
      <TextField
        label={t('account.password.new')}
        hint={t('auth.passwordHint', { count: LIMITS.passwordMin })}
        secureTextEntry
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
      <Notice message={t('account.password.effect')} />
      <Notice tone="danger" message={form.problem} />
    </Page>
  );
}
