import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { deviceClock, useTranslation } from '../../i18n';
import { clockText, fullDate } from '../../i18n/format';
import { useTheme } from '../../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { useFieldStyles } from './TextField';
import { Touchable } from './Touchable';

// The picker works in the phone's own zone, so values are read and written there and never pass through UTC.
// The picker needs a whole date for a time, so a day with no daylight-saving change is used.
const MODES = {
  date: {
    pattern: 'YYYY-MM-DD',
    toDate: (value) => (value ? dayjs(value).hour(12) : dayjs()).toDate(),
    show: fullDate,
  },
  time: {
    pattern: 'HH:mm',
    toDate: (value) => dayjs(`2000-01-15T${value || '12:00'}`).toDate(),
    show: clockText,
  },
};

export function MomentInput({ mode, label, value, onChange, error, style }) {
  const { t, i18n } = useTranslation();
  const styles = useFieldStyles();
  const { name: themeName } = useTheme();
  const [draft, setDraft] = useState(null);
  const { pattern, toDate, show } = MODES[mode];
  const choose = (date) => onChange(dayjs(date).format(pattern));

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({
        mode,
        is24Hour: !deviceClock.uses12Hours,
        value: toDate(value),
        onValueChange: (_event, date) => choose(date),
      });
    else setDraft(toDate(value));
  }

  function finish() {
    choose(draft);
    setDraft(null);
  }

  const shown = value ? show(value) : t('common.choose');
  return (
    <>
      <Touchable
        label={`${label}, ${shown}`}
        onPress={open}
        style={[styles.box, error && styles.invalid, { justifyContent: 'center' }, style]}
      >
        <Text tone={value ? 'text' : 'muted'}>{shown}</Text>
      </Touchable>
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            value={draft}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={mode === 'date' ? i18n.resolvedLanguage : undefined}
            themeVariant={themeName}
            onValueChange={(_event, date) => setDraft(date)}
            style={{ alignSelf: 'center' }}
          />
          <Button title={t('common.done')} onPress={finish} />
        </Sheet>
      )}
    </>
  );
}
