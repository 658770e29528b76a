import { useState } from 'react';
import { can } from '../../../../domain/trips/members.js';
import { leaveTrip, useSeats } from '../../api/members';
import { Button, Card, confirm, Loaded, Notice, Page, RoundButton, Text, toast, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { useOffline } from '../../store/connection';
import { useUser } from '../../store/session';
import { useTrip } from '../../sync';
import { RotateCcwClock as History, LogOut } from '../../theme/icons';
import { GuestSheet } from './GuestSheet';
import { InviteForm } from './InviteForm';
import { InviteSheet } from './InviteSheet';
import { MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { SeatCounter } from './SeatCounter';

const ownerFirst = (a, b) => (b.role === 'owner') - (a.role === 'owner');

function Members({ trip, navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const offline = useOffline();
  const { data: seating } = useSeats(trip);
  const [chosen, setChosen] = useState(null);
  const manages = can(trip.role, 'manage');
  const active = trip.members.filter((member) => member.state === 'active').sort(ownerFirst);
  // A copy of the trip that an earlier release cached may still hold the owner's labels.
  const pending = trip.members
    .filter((member) => member.state === 'pending')
    .map((invite) => (manages ? invite : { ...invite, label: '' }));

  // The sheet follows the poll, so it closes when its invite is accepted, its member goes or the trip is handed over.
  const current = manages ? trip.members.find(({ id, state }) => id === chosen?.id && state === chosen.state) : null;
  const url = chosen?.url ?? seating?.items.find(({ id }) => id === current?.id)?.url;
  const close = () => setChosen(null);
  const upgrade = () => navigation.navigate('Paywall', { reason: 'seats' });

  async function leave() {
    const sure = await confirm({
      title: t('members.leave.title', { title: trip.title }),
      message: t('members.leave.message'),
      confirmLabel: t('members.leave.action'),
      destructive: true,
    });
    if (!sure) return;
    await leaveTrip(active.find((member) => member.userId === user.id));
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    toast(t('members.leave.done', { title: trip.title }));
  }

  const row = (member) => (
    <MemberRow
      key={member.id}
      member={member}
      isSelf={member.userId === user.id}
      onPress={manages && member.role !== 'owner' ? () => setChosen(member) : undefined}
    />
  );

  return (
    <>
      {offline && <Notice message={t('members.offline')} />}
      <Card>
        {seating && <SeatCounter seats={seating.seats} activeCount={active.length} manages={manages} />}
        {active.map(row)}
        {pending.length > 0 && <Text variant="kicker">{t('members.invites')}</Text>}
        {pending.map(row)}
      </Card>
      {manages ? (
        <InviteForm tripId={trip.id} onInvited={setChosen} onNeedsPlus={upgrade} />
      ) : (
        <>
          <Text variant="meta" center>
            {t(`members.yourRole.${trip.role}`)}
          </Text>
          <Button
            title={t('members.leave.action')}
            icon={LogOut}
            kind="danger"
            onPress={() => leave().catch(toastError)}
          />
        </>
      )}
      {current?.state === 'active' && <MemberSheet trip={trip} member={current} onClose={close} />}
      {current?.guest && <GuestSheet guest={current} url={url} tripTitle={trip.title} onClose={close} />}
      {current?.state === 'pending' && !current.guest && (
        <InviteSheet invite={current} url={url} tripTitle={trip.title} onNeedsPlus={upgrade} onClose={close} />
      )}
    </>
  );
}

export default function MembersScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useTrip(params.tripId);
  return (
    <Page
      kicker={query.data?.title}
      title={t('members.title')}
      actions={
        <RoundButton
          icon={History}
          label={t('members.history.title')}
          onPress={() => navigation.navigate('History', { tripId: params.tripId })}
        />
      }
    >
      <Loaded query={query}>{(trip) => <Members trip={trip} navigation={navigation} />}</Loaded>
    </Page>
  );
}
