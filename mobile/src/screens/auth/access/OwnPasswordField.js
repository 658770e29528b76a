import { TextField } from '../../../components';
import { useTranslation } from '../../../i18n';

export function OwnPasswordField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.password.own')}
      secureTextEntry
      autoComplete="current-password"
      onSubmitEditing={form.submit}
      {...form.field('password')}
    />
  );
}
