import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { Button, Card, Text } from '../../../components';
import { CityField } from '../../../components/places/CityField';
import { useTranslation } from '../../../i18n';
import { cityOfZone } from './importOffers';

/** Asks which clock to read UTC times on, for a trip whose destination was typed and so has none. */
export function ClockQuestion({ trip, onChoose }) {
  const { t } = useTranslation();
  const [city, setCity] = useState({ name: '', picked: false });
  const [{ timeZone: ownZone }] = getCalendars();

  function choose(name, timeZone) {
    setCity({ name, picked: Boolean(timeZone) });
    onChoose(timeZone);
  }

  return (
    <Card>
      <Text variant="strong">{t('calendar.clock.title')}</Text>
      <Text tone="muted">{t('calendar.clock.message', { destination: trip.destinationCity })}</Text>
      <CityField
        label={t('calendar.clock.city')}
        value={city.name}
        picked={city.picked}
        onChange={(name) => choose(name, null)}
        onPick={({ name, timeZone }) => choose(name, timeZone)}
      />
      {ownZone && !city.picked ? (
        <Button
          small
          kind="soft"
          title={t('calendar.clock.own', { city: cityOfZone(ownZone) })}
          onPress={() => choose(cityOfZone(ownZone), ownZone)}
        />
      ) : null}
    </Card>
  );
}
