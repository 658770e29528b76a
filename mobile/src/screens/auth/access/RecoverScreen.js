import { recovery } from '../../../../../domain/schemas/accountAccess.js';
import { recoverAccount } from '../../../api/accountAccess';
import { Button, Notice, TextField, toast } from '../../../components';
import { useForm } from '../../../hooks/useForm';
import { useTranslation } from '../../../i18n';
import { AskOperator } from './AskOperator';
import { NewPasswordField } from './NewPasswordField';
import { EmailField, Welcome } from '../Welcome';

export function RecoverScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: recovery,
    initial: { email: '', code: '', password: '' },
    async onSubmit(input) {
      await recoverAccount(input);
      toast(t('auth.recover.done'));
    },
  });
  return (
    <Welcome title={t('auth.forgotten')} message={t('auth.recover.intro')}>
      <EmailField {...form.field('email')} />
      <TextField
        label={t('account.links.RecoveryCode')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...form.field('code')}
      />
      <NewPasswordField form={form} />
      <Notice tone="danger" message={form.problem} />
      <Button title={t('account.password.save')} busy={form.busy} onPress={form.submit} />
      <AskOperator title={t('auth.recover.noCode')} />
      <Button title={t('auth.recover.back')} kind="plain" onPress={() => navigation.popTo('SignIn')} />
    </Welcome>
  );
}
