import { Meta, TextField } from '../../../components';
import { useTranslation } from '../../../i18n';
import { Lock } from '../../../theme/icons';
import { Pair } from './Pair';

/** A field for a reference, seat or number, which a keyboard must not correct. */
export const CodeField = ({ form, name, ...field }) => (
  <TextField
    autoCapitalize="characters"
    autoCorrect={false}
    {...field}
    {...form.field(name)}
    value={form.values[name] ?? ''}
  />
);

export function BookingFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <Pair>
        <CodeField form={form} name="bookingRef" label={t('stopForm.booking.reference')} />
        <CodeField form={form} name="phone" label={t('stopForm.booking.phone')} inputMode="tel" />
      </Pair>
      <Meta icon={Lock}>{t('stopForm.booking.membersOnly')}</Meta>
    </>
  );
}
