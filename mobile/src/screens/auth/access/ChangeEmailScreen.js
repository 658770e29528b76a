import { emailChange } from '../../../../../domain/schemas/accountAccess.js';
import { changeEmail } from '../../../api/accountAccess';
import { Button, Notice, Page, Text, TextField, toast } from '../../../components';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useForm } from '../../../hooks/useForm';
import { useTranslation } from '../../../i18n';
import { leaveScreen } from '../../../navigation/actions';
import { useUser } from '../../../store/session';
import { OwnPasswordField } from './OwnPasswordField';

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const form = useForm({
    schema: emailChange,
    initial: { email: '', password: '' },
    async onSubmit(input) {
      await changeEmail(input);
      toast(t('account.email.done', { email: input.email }));
      leaveScreen(navigation);
    },
  });
  useDiscardGuard(form.changed.includes('email') && !form.busy);
  return (
    <Page
      title={t('account.links.ChangeEmail')}
      footer={<Button title={t('account.email.save')} busy={form.busy} onPress={form.submit} />}
    >
      <Text tone="muted">{t('account.email.current', { email: user?.email })}</Text>
      <TextField
        label={t('account.email.new')}
        hint={t('account.email.hint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('email')}
      />
      <OwnPasswordField form={form} />
      <Notice tone="danger" message={form.problem} />
    </Page>
  );
}
