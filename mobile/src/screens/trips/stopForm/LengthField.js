import { useState } from 'react';
import { Labelled, PillChoice } from '../../../components';
import { i18n, useTranslation } from '../../../i18n';
import { durationText } from '../../../i18n/format';

const USUAL_MINUTES = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480];

export const lengthText = (minutes) =>
  minutes % 30 === 0 && minutes >= 60
    ? i18n.t('search.sights.hours', { hours: minutes / 60 })
    : durationText(minutes * 60);

/** How long a stop takes, in minutes or null. */
export function LengthField({ label, value, onChange, error }) {
  const { t } = useTranslation();
  const [first] = useState(value);
  const lengths = [...new Set([...USUAL_MINUTES, first, value])].filter(Boolean).sort((a, b) => a - b);
  const options = [
    { value: null, title: t('stopForm.length.none') },
    ...lengths.map((minutes) => ({ value: minutes, title: lengthText(minutes) })),
  ];
  return (
    <Labelled label={label} error={error}>
      <PillChoice label={label} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}
