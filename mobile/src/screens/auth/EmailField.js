import { TextField } from '../../components';
import { useTranslation } from '../../i18n';

export const EmailField = (field) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
};
