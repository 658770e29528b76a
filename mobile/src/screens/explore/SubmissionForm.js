import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { isSameVenue, SAME_NAME_WITHIN_M } from '../../../../domain/places/venues.js';
import { newPlaceInput } from '../../../../domain/schemas/places.js';
import { newTruckStopInput } from '../../../../domain/schemas/events.js';
import {
  addSubmission,
  correctSubmission,
  searchPoint,
  useLastResults,
  usePlacesAt,
  withdrawSubmission,
} from '../../api/explore';
import { Button, Notice, Page, Segments, Text, TextField } from '../../components';
import { VenuePicker } from '../../components/places/VenuePicker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { Ticket } from '../../theme/icons';
import { changesOf, eventStart, nameFields, toSubmission } from './submission';
import { ClaimFields, ContactFields, TruckTimeFields, TypeField } from './SubmitFields';

const KINDS = ['community', 'truck', 'user'];

function DuplicateWarning({ values, onOpen }) {
  const { t } = useTranslation();
  const duplicate = usePlacesAt(values.venue, SAME_NAME_WITHIN_M).find((place) => isSameVenue(place, values));
  if (!duplicate) return null;
  return (
    <Notice
      tone="warning"
      title={t('explore.submit.duplicate', { name: duplicate.name })}
      message={t('explore.submit.sameVenue')}
    >
      <Button
        small
        kind="card"
        title={t('explore.submit.openDuplicate')}
        onPress={() => onOpen(duplicate)}
        style={styles.inNotice}
      />
    </Notice>
  );
}

/** A try whose reply was lost turned out to be saved, and the form has been changed since. */
function EarlierNotice({ record: { name, truckName, source }, onReplace }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" message={t(`explore.submit.earlier.${source}`, { name: name ?? truckName })}>
      <Button
        small
        kind="card"
        title={t(`explore.submit.earlier.replace.${source}`)}
        onPress={onReplace}
        style={styles.inNotice}
      />
    </Notice>
  );
}

/**
 * One form for all three kinds, so that switching between them loses nothing typed. With `fixedKind` there is no
 * switch, and with `correctsId` it changes that record in place of adding one.
 */
export function SubmissionForm({ title, initial, fixedKind, correctsId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [kind, setKind] = useState(fixedKind ?? 'community');
  const [earlier, setEarlier] = useState(null);
  const replacesEarlier = useRef(false);
  const isTruck = kind === 'truck';
  const list = isTruck ? 'truckStops' : 'places';
  const pageOf = (id) => (isTruck ? ['TruckStop', { truckStopId: id }] : ['Place', { placeId: id }]);
  const area = useLastResults()?.area;

  async function add(input) {
    if (replacesEarlier.current) {
      await withdrawSubmission(earlier.list, earlier.record.id);
      setEarlier(null);
    }
    try {
      const { id } = await addSubmission(list, input);
      navigation.replace(...pageOf(id));
    } catch (error) {
      if (error.code !== 'already_saved') throw error;
      setEarlier({ list, record: error.earlier });
    }
  }

  async function correct(_input, values) {
    await correctSubmission(list, correctsId, changesOf(kind, initial, values));
    navigation.popTo(...pageOf(correctsId));
  }

  const form = useForm({
    schema: isTruck ? newTruckStopInput : newPlaceInput,
    initial,
    toInput: (values) => toSubmission(kind, values),
    onSubmit: correctsId ? correct : add,
  });
  function send(replacing) {
    replacesEarlier.current = replacing;
    form.submit();
  }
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
      title={title}
      footer={
        <>
          <Notice tone="danger" message={form.summary} />
          {earlier && <EarlierNotice record={earlier.record} onReplace={() => send(true)} />}
          <Button
            title={t(correctsId ? 'common.save' : `explore.submit.send.${kind}`)}
            busy={form.busy}
            onPress={() => send(false)}
          />
        </>
      }
    >
      {!fixedKind && (
        <Segments
          options={KINDS.map((value) => ({ value, title: t(`explore.submit.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      <Text tone="muted">{t(`explore.submit.intro.${kind}`)}</Text>
      {!fixedKind && (
        <Button
          small
          kind="soft"
          icon={Ticket}
          title={t('explore.submit.event')}
          onPress={() => navigation.replace('EventEditor', eventStart(area))}
        />
      )}
      <TextField
        label={t(isTruck ? 'explore.submit.truckName' : 'explore.submit.name')}
        value={values.name}
        error={errors.name ?? errors.truckName}
        onChange={(name) => form.set(nameFields(name))}
      />
      <VenuePicker
        label={t('explore.submit.where')}
        value={values.venue}
        near={(!positionError && values.venue) || (area && searchPoint(area))}
        type={isTruck ? 'food_truck' : values.type}
        error={positionError && (values.venue ? positionError : t('explore.submit.pickVenue'))}
        onChange={pickVenue}
      />
      {kind === 'community' && !fixedKind && (
        <DuplicateWarning values={values} onOpen={({ id }) => navigation.push('Place', { placeId: id })} />
      )}
      <TextField label={t('explore.submit.address')} {...form.field('address')} />
      {isTruck ? <TruckTimeFields form={form} /> : <TypeField form={form} />}
      <ClaimFields form={form} />
      {!isTruck && <ContactFields form={form} />}
    </Page>
  );
}

const styles = StyleSheet.create({ inNotice: { alignSelf: 'flex-start' } });
