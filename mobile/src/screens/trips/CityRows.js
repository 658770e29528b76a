import { Keyboard, StyleSheet } from 'react-native';
import { addDays } from '../../../../domain/dates.js';
import { totalNights, withoutVisit, withVisit } from '../../../../domain/trips/cityNights.js';
import { Button, CityField, Notice, RoundButton, Row, Stack, Text } from '../../components';
import { useTranslation } from '../../i18n';
import { cityArea, shortDay } from '../../i18n/format';
import { newId } from '../../services/newId';
import { Minus, Plus, Trash2 } from '../../theme/icons';

function Nights({ name, nights, least, arrival, onChange, children }) {
  const { t } = useTranslation();
  return (
    <Row>
      <RoundButton
        repeatable
        icon={Minus}
        kind="soft"
        label={t('cities.editor.fewer', { name })}
        disabled={nights <= least}
        onPress={() => onChange(nights - 1)}
      />
      <Text variant="strong" center aria-live="polite" style={styles.count}>
        {t('cities.editor.nights', { count: nights })}
      </Text>
      <RoundButton
        repeatable
        icon={Plus}
        kind="soft"
        label={t('cities.editor.more', { name })}
        onPress={() => onChange(nights + 1)}
      />
      <Text variant="meta" style={styles.arrival}>
        {arrival && t('cities.editor.from', { date: shortDay(arrival) })}
      </Text>
      {children}
    </Row>
  );
}

/**
 * The destination's nights, and the cities after it. Each of `visits` is `{ key, city, nights }`, with `text` while
 * its city is being typed. With one city there is only the button that adds another.
 */
export function CityRows({ visits, destinationName, startDate, error, onChange }) {
  const { t } = useTranslation();
  const change = (index, changes) => onChange(visits.map((each, i) => (i === index ? { ...each, ...changes } : each)));

  function renderVisit({ key, city, text, nights }, index) {
    const number = index + 1;
    const name = (index === 0 ? destinationName : city?.name) || t('cities.editor.unnamed', { number });
    return (
      <Stack key={key} gap="sm">
        {index > 0 && (
          <CityField
            autoFocus={!city}
            label={t('cities.editor.city', { number })}
            placeholder={t('cities.editor.example')}
            value={city?.name ?? text}
            picked={Boolean(city)}
            hint={city && cityArea(city)}
            error={!city && error}
            onChange={(typed) => change(index, { city: null, text: typed })}
            onPick={(picked) => {
              Keyboard.dismiss();
              change(index, { city: picked });
            }}
          />
        )}
        <Nights
          name={name}
          nights={nights}
          least={index === visits.length - 1 ? 0 : 1}
          arrival={startDate && addDays(startDate, totalNights(visits.slice(0, index)))}
          onChange={(count) => change(index, { nights: count })}
        >
          {index > 0 && (
            <RoundButton
              icon={Trash2}
              kind="quiet"
              label={t('cities.editor.remove', { name })}
              onPress={() => onChange(withoutVisit(visits, index))}
            />
          )}
        </Nights>
      </Stack>
    );
  }

  return (
    <>
      {visits.length > 1 && visits.map(renderVisit)}
      <Notice tone="danger" message={visits.slice(1).every(({ city }) => city) && error} />
      <Button
        small
        kind="soft"
        icon={Plus}
        title={t('cities.editor.add')}
        onPress={() => onChange(withVisit(visits, { key: newId(), city: null, text: '' }))}
        style={styles.add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  count: { minWidth: 72 },
  arrival: { flex: 1 },
  add: { alignSelf: 'flex-start' },
});
