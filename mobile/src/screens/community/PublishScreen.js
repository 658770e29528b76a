import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { cardOf, presentCard } from '../../../../domain/community/card.js';
import { homeOf, maskReason, withTitlesForReader } from '../../../../domain/community/masking.js';
import { mealReportsOf } from '../../../../domain/community/mealReports.js';
import { buildSnapshot, fingerprintOf, itineraryOf, publishBlocker } from '../../../../domain/community/publishing.js';
import { heldBack, publishWarnings } from '../../../../domain/community/publishWarnings.js';
import { publishChoices } from '../../../../domain/schemas/community.js';
import { useLegs } from '../../api/legs';
import { usePublishing } from '../../api/publishing';
import { Button, LoadingPage, Notice, Page, SafetyNotice, Stack, Text, toast, toastError } from '../../components';
import { CommunityCard } from '../../components/community/CommunityCard';
import { HiddenNotice } from '../../components/trips/HiddenNotice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { useTranslation } from '../../i18n';
import { useOffline } from '../../store/connection';
import { useUser } from '../../store/session';
import { useOwnVisits } from '../../store/visits';
import { tripActions, useTrip } from '../../sync';
import { Globe, Sparkles } from '../../theme/icons';
import { MealReportsChoice } from './MealReport';
import { NoteTools, StopTools } from './OwnerTools';
import { dayName, PublicItinerary } from './PublicItinerary';
import { PublishFields } from './PublishFields';
import { HeldBack, isWantedDespite, PublishedStatus, Warnings } from './PublishNotices';
import { WrittenStops } from './WrittenStops';

const openPaywall = (navigation) => navigation.navigate('Paywall', { reason: 'publish' });

/** What the public would see of the trip on this phone, made by the function that the server publishes with. */
const usePreview = (trip, choices, sightStopIds, t) =>
  useMemo(() => {
    const draft = buildSnapshot(trip, choices);
    const { snapshot, sources } = draft;
    const itinerary = withTitlesForReader(itineraryOf(snapshot), t);
    const view = { ...presentCard(cardOf(snapshot), trip.places), ...itinerary, places: trip.places };

    const byId = new Map([...trip.days, ...trip.stops].map((record) => [record.id, record]));
    const sourceIds = [...sources.map(({ dayId }) => dayId), ...sources.flatMap(({ stopIds }) => stopIds)];
    const privateRecords = new Map([...view.days, ...view.stops].map(({ id }, i) => [id, byId.get(sourceIds[i])]));
    return {
      view,
      /** The private day or stop behind a public one. */
      sourceOf: ({ id }) => privateRecords.get(id),
      fingerprint: fingerprintOf(snapshot),
      warnings: publishWarnings(draft, trip, sightStopIds),
      held: heldBack(snapshot, trip),
    };
  }, [trip, choices, sightStopIds, t]);

/** The owner's reports that the trip would show. One that the server refused exists only on this phone. */
function useOwnMealReports(trip, publicStops) {
  const reports = useOwnVisits((state) => state.reports);
  return useMemo(() => {
    const places = publicStops.flatMap(({ placeId }) => trip.places[placeId] ?? []);
    const accepted = Object.entries(reports).filter(([, report]) => !report.refusal);
    return mealReportsOf(places, Object.fromEntries(accepted), trip);
  }, [trip, publicStops, reports]);
}

function hintOf({ blocker, published, changed }) {
  if (blocker === 'needs_plus' && changed) return 'changedAndLapsed';
  if (blocker) return `blockers.${blocker}`;
  return published && (changed ? 'changed' : 'upToDate');
}

function Submit({ blocker, published, changed, form, waiting }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hint = hintOf({ blocker, published, changed });
  return (
    <>
      <Notice tone="danger" message={form.problem} />
      {hint && (
        <Text center variant="label" tone={changed || blocker ? 'brown' : 'muted'} aria-live="polite">
          {t(`publishing.${hint}`)}
        </Text>
      )}
      {blocker === 'needs_plus' ? (
        <Button icon={Sparkles} title={t('publishing.upgrade')} onPress={() => openPaywall(navigation)} />
      ) : (
        <Button
          icon={Globe}
          title={t(published ? 'publishing.update' : 'publishing.submit')}
          disabled={Boolean(blocker) || waiting || (Boolean(published) && !changed)}
          busy={form.busy}
          onPress={form.submit}
        />
      )}
    </>
  );
}

function Preview({ trip, status, publishing }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const offline = useOffline();
  const { choices: saved, published, copyCount, sightStopIds } = status;
  const masking = useMemo(() => ({ masks: saved.masks, home: homeOf(user) }), [saved.masks, user]);

  // Like showing a stop, showing reports waits for Publish. Hiding them takes effect at once.
  const [wantsReports, setWantsReports] = useState(false);
  const showsReports = wantsReports || Boolean(status.showsReports);
  function chooseReports(isOn) {
    setWantsReports(isOn);
    if (!isOn && status.showsReports) publishing.hideReports(() => toast(t('publishing.reports.hidden')));
  }

  const form = useForm({
    schema: publishChoices,
    initial: { summary: saved.summary, tags: saved.tags },
    async onSubmit(fields) {
      const draft = buildSnapshot(trip, { ...fields, ...masking });
      if (!(await isWantedDespite(publishWarnings(draft, trip, sightStopIds)))) return;
      await publishing.publish({
        ...fields,
        ...(wantsReports && { showReports: true }),
        fingerprint: fingerprintOf(draft.snapshot),
      });
      setWantsReports(false);
      toast(
        t(trip.status === 'hidden' ? 'publishing.stillHidden' : published ? 'publishing.updated' : 'publishing.done'),
      );
    },
  });
  const { summary, tags } = form.values;
  useDiscardGuard(!form.busy && (summary.trim() !== saved.summary || String(tags) !== String(saved.tags)));

  // A long trip's preview is slow to draw, so it is deferred to keep typing smooth.
  const typed = useDeferredValue(form.values);
  const choices = useMemo(() => ({ ...typed, ...masking }), [typed, masking]);
  const { view, sourceOf, fingerprint, warnings, held } = usePreview(trip, choices, sightStopIds, t);
  const legs = useLegs(view.days, view.stops, { travelMode: view.travelMode });
  const ownReports = useOwnMealReports(trip, view.stops);

  const plan = status.blocker === 'needs_plus' ? 'free' : 'plus';
  const blocker = offline ? 'offline' : publishBlocker({ plan, stopCount: trip.stops.length });
  const changed =
    Boolean(published) && (published.fingerprint !== fingerprint || (wantsReports && !status.showsReports));

  function dayTools(day) {
    const source = sourceOf(day);
    const onEdit = (changes) => tripActions.editDay(trip.id, source.id, changes);
    return <NoteTools holder={source} name={dayName(day)} onEdit={onEdit} />;
  }

  function stopTools(stop) {
    const source = sourceOf(stop);
    return (
      <StopTools
        stop={source}
        masked={stop.masked}
        reason={maskReason(source, { home: masking.home, places: trip.places })}
        onMask={(masked) => publishing.setMasks({ [source.id]: masked })}
        onEdit={(changes) => tripActions.editStop(trip.id, source.id, changes)}
      />
    );
  }

  const header = (
    <>
      {published && (
        <PublishedStatus
          {...{ trip, published, copyCount }}
          onView={() => navigation.navigate('CommunityTrip', { id: published.id })}
          onUnpublish={publishing.unpublish}
        />
      )}
      <HiddenNotice trip={trip} />
      <WrittenStops trip={trip} sightStopIds={sightStopIds} masking={masking} onMask={publishing.setMasks} />

      <Stack gap="none">
        <Text variant="heading">{t('publishing.preview')}</Text>
        <Text variant="meta">{t('publishing.intro')}</Text>
      </Stack>
      <CommunityCard trip={{ ...view, copyCount }} />
      <HeldBack {...held} />
      <PublishFields form={form} />
      <MealReportsChoice count={Object.keys(ownReports).length} value={showsReports} onChange={chooseReports} />
      <Warnings warnings={warnings} />
      <SafetyNotice />
      {view.note ? <Text>{view.note}</Text> : null}
      <NoteTools
        holder={trip}
        name={t('publishing.theTrip')}
        onEdit={(changes) => tripActions.editTripNote(trip.id, changes)}
      />
    </>
  );

  return (
    <Page
      title={t('publishing.title')}
      kicker={trip.title}
      scroll={false}
      footer={<Submit {...{ blocker, published, changed, form }} waiting={publishing.isChoosing} />}
    >
      <PublicItinerary
        trip={{ ...view, mealReports: showsReports ? ownReports : {} }}
        {...{ legs, header, dayTools, stopTools }}
      />
    </Page>
  );
}

export default function PublishScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const publishing = usePublishing(tripId, trip.data?.revision, { onChoiceError: toastError });
  const status = publishing.status.data;

  // The paywall opens over the preview, which is then ready after a purchase. An owner whose plan has ended skips
  // the paywall if the trip is published, so that they can unpublish it.
  const mustUpgrade = status?.blocker === 'needs_plus' && !status.published;
  const arrived = useRef(false);
  useEffect(() => {
    if (!status || arrived.current) return;
    arrived.current = true;
    if (mustUpgrade) openPaywall(navigation);
  }, [status, mustUpgrade, navigation]);

  // If the trip is deleted elsewhere, the preview keeps its last copy, and with it the summary that was typed.
  const [last, setLast] = useState(null);
  if (trip.data && status && (trip.data !== last?.trip || status !== last.status)) setLast({ trip: trip.data, status });

  if (last) return <Preview {...last} publishing={publishing} />;
  return <LoadingPage title={t('publishing.title')} query={status ? trip : publishing.status} />;
}
