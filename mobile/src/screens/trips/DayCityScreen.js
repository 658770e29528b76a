import { useState } from 'react';
import { Keyboard } from 'react-native';
import { dayChanges } from '../../../../domain/schemas/trips.js';
import { citiesOfDays, routeOf } from '../../../../domain/trips/dayCity.js';
import { Button, Card, CityField, Notice, Page, PillChoice, SwitchRow, Text } from '../../components';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { cityArea, shortDay } from '../../i18n/format';
import { leaveScreen } from '../../navigation/actions';
import { saveCities } from './tripChanges';
import { WithTrip } from './WithTrip';

export default function DayCityScreen({ route: { params }, navigation }) {
  const { t } = useTranslation();
  return (
    <WithTrip tripId={params.tripId}>
      {(trip) => {
        const index = trip.days.findIndex(({ id }) => id === params.dayId);
        if (index >= 0) return <DayCityForm trip={trip} index={index} navigation={navigation} />;
        return (
          <Page kicker={trip.title}>
            <Notice message={t('cities.day.gone')} />
          </Page>
        );
      }}
    </WithTrip>
  );
}

function DayCityForm({ trip, index, navigation }) {
  const { t } = useTranslation();
  const [isDayTrip, setDayTrip] = useState(false);
  const route = routeOf(trip);
  const current = route.findLast(({ firstDayIndex }) => firstDayIndex <= index);
  const lastOfVisit = current.firstDayIndex + current.dayCount - 1;
  // A destination that is free text has no id, so no later day could name it again.
  const canReturn = lastOfVisit > index && Boolean(current.id);
  const last = isDayTrip && canReturn ? index : lastOfVisit;

  const form = useForm({
    schema: dayChanges,
    initial: { text: '', city: null },
    toInput: ({ city }) => ({ cityId: city?.id }),
    async onSubmit(_input, { city }) {
      if (!city) throw Object.assign(new Error(t('cities.day.pick')), { fields: { text: t('cities.day.pick') } });
      await saveCities(
        trip,
        citiesOfDays(trip).map((each, i) => (i >= index && i <= last ? city : each)),
      );
      leaveScreen(navigation);
    },
  });
  useDiscardGuard(form.dirty && !form.busy);
  const { city } = form.values;

  function pick(picked) {
    Keyboard.dismiss();
    form.set({ city: picked, text: picked.name });
  }

  // The trip's own cities can be picked with no connection.
  const others = [...new Map(route.map((each) => [each.id, each])).values()].filter(
    ({ id }) => id && id !== current.id,
  );
  return (
    <Page
      kicker={trip.title}
      title={t('cities.day.title', { number: index + 1 })}
      footer={
        <>
          <Notice tone="danger" message={form.problem} />
          <Button title={t('common.save')} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <CityField
        autoFocus={others.length === 0}
        label={t('cities.day.field')}
        hint={(city && cityArea(city)) || t('cities.day.now', { name: current.name })}
        {...form.field('text')}
        picked={Boolean(city)}
        onChange={(text) => form.set({ text, city: null })}
        onPick={pick}
      />
      {others.length > 0 && (
        <PillChoice
          label={t('cities.day.others')}
          options={others.map(({ id, name }) => ({ value: id, title: name }))}
          value={city?.id}
          onChange={(id) => pick(others.find((each) => each.id === id))}
        />
      )}
      {canReturn && (
        <Card>
          <SwitchRow
            title={t('cities.day.only')}
            detail={t('cities.day.onlyDetail', { name: current.name })}
            value={isDayTrip}
            onChange={setDayTrip}
          />
        </Card>
      )}
      <Text tone="muted">
        {t('cities.day.holds', { count: last - index + 1, date: shortDay(trip.days[last].date) })}{' '}
        {t('cities.day.stopsStay')}
      </Text>
    </Page>
  );
}
