import { TextField } from '../../components';
import { t } from '../../i18n';

export const EmailField = (field) => (
  <TextField
    label={t('auth.email')}
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...field}
  />
);
