import { LIMITS } from '../../../../../domain/limits.js';
import { TextField } from '../../../components';
import { useTranslation } from '../../../i18n';

export function NewPasswordField({ form }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('account.password.new')}
      hint={t('auth.passwordHint', { count: LIMITS.passwordMin })}
      secureTextEntry
      autoComplete="new-password"
      onSubmitEditing={form.submit}
      {...form.field('password')}
    />
  );
}
