import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { deviceDate } from '../../../../domain/dates.js';
import { hasLocation } from '../../../../domain/geo.js';
import { newPlaceInput } from '../../../../domain/schemas/places.js';
import { newTruckStopInput } from '../../../../domain/schemas/truckStops.js';
import { isSameVenue, SAME_NAME_WITHIN_M } from '../../../../domain/venues.js';
import { searchPoint, submitPlace, submitTruckStop, useLastResults, usePlacesAt } from '../../api/explore';
import { Button, Notice, Page, Segments, Text, TextField } from '../../components';
import { VenuePicker } from '../../components/VenuePicker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { t } from '../../i18n';
import { newId } from '../../services/newId';
import { toSubmission } from './submission';
import { ClaimFields, ContactFields, TruckTimeFields, TypeField } from './SubmitFields';

const KINDS = ['community', 'truck', 'user'];

const blankForm = (pin) => ({
  // Sending the form twice then adds nothing the second time.
  id: newId(),
  venue: pin && { ...pin, name: t('common.venue.droppedPin') },
  lat: pin?.lat,
  lng: pin?.lng,
  address: '',
  name: '',
  type: 'restaurant',
  phone: '',
  website: '',
  gfLevel: 'unknown',
  gfNote: '',
  truckName: '',
  date: deviceDate(new Date()),
  startsAt: null,
  endsAt: null,
  overnight: false,
});

/** The two schemas call the one name field differently. */
const nameFields = (name) => ({ name, truckName: name });

function DuplicateWarning({ values, onOpen }) {
  const twin = usePlacesAt(values.venue, SAME_NAME_WITHIN_M).find((place) => isSameVenue(place, values));
  if (!twin) return null;
  return (
    <Notice tone="warning" message={t('explore.submit.duplicate', { name: twin.name })}>
      <Button
        small
        kind="card"
        title={t('explore.submit.openDuplicate')}
        onPress={() => onOpen(twin)}
        style={{ alignSelf: 'flex-start' }}
      />
    </Notice>
  );
}

/** One form for all three kinds, so that switching between them loses nothing typed. */
export default function SubmitPlaceScreen({ route, navigation }) {
  const [kind, setKind] = useState('community');
  const isTruck = kind === 'truck';
  const area = useLastResults()?.area;
  const form = useForm({
    schema: isTruck ? newTruckStopInput : newPlaceInput,
    initial: () => blankForm(hasLocation(route.params) ? route.params : null),
    toInput: (values) => toSubmission(kind, values),
    async onSubmit(input) {
      if (isTruck) navigation.replace('TruckStop', { truckStopId: (await submitTruckStop(input)).id });
      else navigation.replace('Place', { placeId: (await submitPlace(input)).id });
    },
  });
  useDiscardGuard(form.dirty && !form.busy);
  const { values, errors } = form;

  function pickVenue(venue) {
    // A search result that is a business names the place; an address or a bare pin does not.
    const named = !isTruck && !values.name && (venue?.kind === 'poi' || venue?.kind === 'place');
    const typedAddress = values.address !== (values.venue?.address ?? '') && values.address;
    form.set({
      venue,
      lat: venue?.lat,
      lng: venue?.lng,
      address: typedAddress || (venue?.address ?? ''),
      ...(named && nameFields(venue.name)),
    });
  }

  const positionError = errors.lat ?? errors.lng;
  return (
    <Page
      title={t('explore.submit.title')}
      footer={
        <>
          <Notice tone="danger" message={form.summary} />
          <Button title={t(`explore.submit.send.${kind}`)} busy={form.busy} onPress={form.submit} />
        </>
      }
    >
      <Segments
        options={KINDS.map((value) => ({ value, title: t(`explore.submit.kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Text tone="muted">{t(`explore.submit.intro.${kind}`)}</Text>
      <Button
        small
        kind="soft"
        icon={Ticket}
        title={t('explore.submit.event')}
        onPress={() => navigation.replace('EventEditor', { cityId: area?.cityId })}
      />
      <TextField
        label={t(isTruck ? 'explore.submit.truckName' : 'explore.submit.name')}
        value={values.name}
        error={errors.name ?? errors.truckName}
        onChange={(name) => form.set(nameFields(name))}
      />
      <VenuePicker
        label={t('explore.submit.where')}
        value={values.venue}
        near={values.venue ?? (area && searchPoint(area))}
        type={isTruck ? 'food_truck' : values.type}
        error={positionError && (values.venue ? positionError : t('explore.submit.pickVenue'))}
        onChange={pickVenue}
      />
      {kind === 'community' && (
        <DuplicateWarning values={values} onOpen={({ id }) => navigation.navigate('Place', { placeId: id })} />
      )}
      <TextField label={t('explore.submit.address')} {...form.field('address')} />
      {isTruck ? <TruckTimeFields form={form} /> : <TypeField form={form} />}
      <ClaimFields form={form} />
      {!isTruck && <ContactFields form={form} />}
    </Page>
  );
}
