import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useRef } from 'react';
import { homeOf, maskReason } from '../../../../domain/community/masking.js';
import { buildSnapshot, fingerprintOf, publishBlocker } from '../../../../domain/community/publishing.js';
import { publishWarnings } from '../../../../domain/community/publishWarnings.js';
import { publishChoices } from '../../../../domain/schemas/community.js';
import { useLegs } from '../../api/legs';
import { usePublishing } from '../../api/publishing';
import { Button, Loaded, Notice, Page, SafetyNotice, Stack, Text, toast, toastError } from '../../components';
import { CommunityCard } from '../../components/community/CommunityCard';
import { HiddenNotice } from '../../components/trips/HiddenNotice';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import { i18n } from '../../i18n';
import { useOffline } from '../../store/connection';
import { useUser } from '../../store/session';
import { tripActions, useTrip } from '../../sync';
import { Globe, Sparkles } from '../../theme/icons';
import { NoteTools, StopTools } from './OwnerTools';
import { dayName, PublicItinerary } from './PublicItinerary';
import { PublishFields } from './PublishFields';
import { HeldBack, isWantedDespite, PublishedStatus, Warnings } from './PublishNotices';
import { usePreview } from './usePreview';
import { WrittenStops } from './WrittenStops';

const say = (key, values) => i18n.t(`community.publish.${key}`, values);

const openPaywall = (navigation) => navigation.navigate('Paywall', { reason: 'publish' });

function hintOf({ blocker, published, changed }) {
  if (blocker === 'needs_plus' && changed) return 'changedAndLapsed';
  if (blocker) return `blockers.${blocker}`;
  return published && (changed ? 'changed' : 'upToDate');
}

function Submit({ blocker, published, changed, form, waiting }) {
  const navigation = useNavigation();
  const hint = hintOf({ blocker, published, changed });
  return (
    <>
      <Notice tone="danger" message={form.problem} />
      {hint && (
        <Text center variant="label" tone={changed || blocker ? 'brown' : 'muted'} aria-live="polite">
          {say(hint)}
        </Text>
      )}
      {blocker === 'needs_plus' ? (
        <Button icon={Sparkles} title={say('upgrade')} onPress={() => openPaywall(navigation)} />
      ) : (
        <Button
          icon={Globe}
          title={say(published ? 'update' : 'submit')}
          disabled={Boolean(blocker) || waiting || (Boolean(published) && !changed)}
          busy={form.busy}
          onPress={form.submit}
        />
      )}
    </>
  );
}

function Preview({ trip, status, publishing }) {
  const navigation = useNavigation();
  const user = useUser();
  const offline = useOffline();
  const { choices: saved, published, copyCount } = status;
  const masking = useMemo(() => ({ masks: saved.masks, home: homeOf(user) }), [saved.masks, user]);

  const form = useForm({
    schema: publishChoices,
    initial: { summary: saved.summary, tags: saved.tags },
    async onSubmit(fields) {
      const draft = buildSnapshot(trip, { ...fields, ...masking });
      if (!(await isWantedDespite(publishWarnings(draft, trip)))) return;
      await publishing.publish({ ...fields, fingerprint: fingerprintOf(draft.snapshot) });
      toast(say(trip.status === 'hidden' ? 'stillHidden' : published ? 'updated' : 'done'));
    },
  });
  const { summary, tags } = form.values;
  useDiscardGuard(!form.busy && (summary.trim() !== saved.summary || String(tags) !== String(saved.tags)));

  // Typing comes first; a long trip's preview follows a moment later.
  const typed = useDeferredValue(form.values);
  const choices = useMemo(() => ({ ...typed, ...masking }), [typed, masking]);
  const { view, sourceOf, fingerprint, warnings, held } = usePreview(trip, choices);
  const legs = useLegs(view.days, view.stops);

  const plan = status.blocker === 'needs_plus' ? 'free' : 'plus';
  const blocker = offline ? 'offline' : publishBlocker({ plan, stopCount: trip.stops.length });
  const changed = Boolean(published) && published.fingerprint !== fingerprint;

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
      <WrittenStops trip={trip} masking={masking} onMask={publishing.setMasks} />

      <Stack gap="none">
        <Text variant="heading">{say('preview')}</Text>
        <Text variant="meta">{say('intro')}</Text>
      </Stack>
      <CommunityCard trip={{ ...view, copyCount }} />
      <HeldBack {...held} />
      <PublishFields form={form} />
      <Warnings warnings={warnings} />
      <SafetyNotice />
      {view.note ? <Text>{view.note}</Text> : null}
      <NoteTools holder={trip} name={say('theTrip')} onEdit={(changes) => tripActions.editTripNote(trip.id, changes)} />
    </>
  );

  return (
    <Page
      title={say('title')}
      kicker={trip.title}
      scroll={false}
      footer={<Submit {...{ blocker, published, changed, form }} waiting={publishing.isMasking} />}
    >
      <PublicItinerary trip={view} {...{ legs, header, dayTools, stopTools }} />
    </Page>
  );
}

export default function PublishScreen({ navigation, route }) {
  const { tripId } = route.params;
  const trip = useTrip(tripId);
  const publishing = usePublishing(tripId, trip.data?.revision, { onMaskError: toastError });
  const status = publishing.status.data;

  // The preview stays behind the paywall, ready for after the purchase. A lapsed owner is let in to unpublish.
  const mustUpgrade = status?.blocker === 'needs_plus' && !status.published;
  const arrived = useRef(false);
  useEffect(() => {
    if (!status || arrived.current) return;
    arrived.current = true;
    if (mustUpgrade) openPaywall(navigation);
  }, [status, mustUpgrade, navigation]);

  if (trip.data && status) return <Preview trip={trip.data} status={status} publishing={publishing} />;
  return (
    <Page title={say('title')}>
      <Loaded query={status ? trip : publishing.status} />
    </Page>
  );
}
