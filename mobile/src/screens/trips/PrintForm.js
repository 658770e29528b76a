import { useMutation } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { PAPERS } from '../../../../domain/schemas/printing.js';
import { fetchPrintedPlan } from '../../api/printing';
import { Button, Labelled, Notice, PillChoice, Stack, SwitchRow, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { shareFile } from '../../services/share';
import { flushQueue } from '../../sync';
import { Printer } from '../../theme/icons';

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'PH', 'CL', 'CO', 'CR', 'GT', 'PA', 'VE'];
const SWITCHES = ['largeType', 'privateNotes', 'bookings'];

const usualPaper = () => (LETTER_REGIONS.includes(getLocales()[0].regionCode) ? 'letter' : 'a4');

export function PrintForm({ trip, onDone }) {
  const { t } = useTranslation();
  const [options, setOptions] = useState(() => ({ paper: usualPaper() }));
  const choice = (name) => ({
    value: options[name] ?? false,
    onChange: (value) => setOptions({ ...options, [name]: value }),
  });
  const printing = useMutation({
    async mutationFn() {
      await flushQueue(trip.id);
      const bytes = await fetchPrintedPlan(trip.id, options);
      await shareFile({ name: `${trip.title}.pdf`, mimeType: 'application/pdf', bytes });
    },
  });
  return (
    <>
      <Text tone="muted">{t('printing.intro')}</Text>
      <Labelled label={t('printing.paper')}>
        <PillChoice
          wrap
          label={t('printing.paper')}
          options={PAPERS.map((value) => ({ value, title: t(`printing.papers.${value}`) }))}
          {...choice('paper')}
        />
      </Labelled>
      <Stack gap="none">
        {SWITCHES.map((name) => (
          <SwitchRow
            key={name}
            title={t(`printing.${name}.title`)}
            detail={t(`printing.${name}.detail`)}
            {...choice(name)}
          />
        ))}
      </Stack>
      <Notice tone="danger" message={printing.error?.message} />
      <Button
        icon={Printer}
        title={t('printing.make')}
        busy={printing.isPending}
        onPress={() => printing.mutate(undefined, { onSuccess: onDone })}
      />
    </>
  );
}
