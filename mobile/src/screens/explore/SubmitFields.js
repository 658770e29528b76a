import { StyleSheet } from 'react-native';
import { GF_LEVELS } from '../../../../domain/places/places.js';
import {
  DateField,
  Labelled,
  PillChoice,
  Row,
  stopTypeOptions,
  SwitchRow,
  TextField,
  TimeField,
} from '../../components';
import { ChoiceList } from '../../components/ui/ChoiceList';
import { useTranslation } from '../../i18n';

export function TypeField({ form }) {
  const { t } = useTranslation();
  const label = t('explore.submit.type');
  const options = stopTypeOptions().filter(({ value }) => value !== 'event');
  return (
    <Labelled label={label}>
      <PillChoice wrap label={label} options={options} {...form.field('type')} />
    </Labelled>
  );
}

export function TruckTimeFields({ form }) {
  const { t } = useTranslation();
  // An error in the times shows on the end time. Setting `endsAt` with each change clears that error.
  const withEnd = (name) => ({
    ...form.field(name),
    onChange: (value) => form.set({ endsAt: form.values.endsAt, [name]: value }),
  });
  return (
    <>
      <DateField label={t('explore.submit.date')} hint={t('explore.submit.localTimes')} {...withEnd('date')} />
      <Row wrap style={styles.times}>
        <TimeField label={t('explore.submit.starts')} {...withEnd('startsAt')} style={styles.time} />
        <TimeField label={t('explore.submit.ends')} {...form.field('endsAt')} style={styles.time} />
      </Row>
      <SwitchRow title={t('explore.submit.endsNextDay')} {...withEnd('overnight')} />
    </>
  );
}

export function ClaimFields({ form }) {
  const { t } = useTranslation();
  const options = GF_LEVELS.map((value) => ({
    value,
    title: t(`explore.submit.levels.${value}`),
    detail: t(`explore.submit.levelHints.${value}`),
  }));
  return (
    <>
      <ChoiceList label={t('explore.submit.level')} options={options} {...form.field('gfLevel')} />
      <TextField
        multiline
        label={t('explore.submit.gfNote')}
        hint={t('explore.submit.gfNoteHint')}
        {...form.field('gfNote')}
      />
    </>
  );
}

export function ContactFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField label={t('explore.submit.phone')} inputMode="tel" autoComplete="off" {...form.field('phone')} />
      <TextField
        label={t('explore.submit.website')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...form.field('website')}
      />
    </>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' }, time: { flexGrow: 1, flexBasis: 130 } });
