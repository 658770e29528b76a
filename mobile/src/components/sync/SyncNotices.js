import { ScrollView, useWindowDimensions } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useNavigation } from '@react-navigation/native';
import { Button, Notice, Row, Text } from '..';
import { useTranslation } from '../../i18n';
import { useUser } from '../../store/session';
import { readTrip, useSync } from '../../sync';
import { stuckEdits, unreadCollisions } from '../../sync/notices';
import { space } from '../../theme';
import { releaseInvite, useHeldInvite } from '../../store/heldInvite';
import { Ticket } from '../../theme/icons';
import { CollisionNotice } from './CollisionNotice';
import { StuckEditNotice } from './StuckEditNotice';
import { RoleNotice } from './TripAccess';
import { SyncStatus } from './SyncStatus';
import { UnsentEditNotice } from './UnsentEditNotice';

const MOST_OF_WINDOW = 0.55;

/** Leads back to an invite that was opened before signing in. */
function HeldInviteNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { invite } = useHeldInvite();
  if (!invite) return null;
  return (
    <Notice
      tone="action"
      icon={Ticket}
      message={t('members.join.held', { name: invite.invitedBy, title: invite.title })}
    >
      <Row wrap gap="xs">
        <Button
          small
          title={t('members.join.resume')}
          onPress={() => navigation.navigate('Join', { code: invite.code })}
        />
        <Button small kind="quiet" title={t('members.sync.dismiss')} onPress={releaseInvite} />
      </Row>
    </Notice>
  );
}

function FirstNotice({ stuck, collision, notice }) {
  if (stuck) return <StuckEditNotice op={stuck} />;
  if (collision) return <CollisionNotice key={collision.id} collision={collision} />;
  return notice.kind === 'role' ? <RoleNotice notice={notice} /> : <UnsentEditNotice key={notice.id} notice={notice} />;
}

/** The state of the queue, for one trip or for all. Notices come one at a time, so that they never crowd out the plan. */
export function SyncNotices({ tripId }) {
  const { t } = useTranslation();
  const userId = useUser()?.id;
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  const isHere = (item) => !tripId || item.tripId === tripId;
  const stuck = useSync(useShallow((state) => stuckEdits(state).filter(isHere)));
  const collisions = useSync(useShallow((state) => unreadCollisions(state, userId).filter(isHere)));
  // On a trip's own screens, TripAccess shows a new role.
  const notices = useSync((state) => state.notices).filter((each) => isHere(each) && !(tripId && each.kind === 'role'));

  const [first, ...more] = [...stuck, ...collisions, ...notices];
  const tripTitle = first && !tripId && first.kind !== 'role' && readTrip(first.tripId)?.title;
  return (
    <>
      <SyncStatus tripId={tripId} hasConflict={collisions.length > 0 || notices[0]?.kind === 'conflict'} />
      {first && (
        <ScrollView
          style={{ maxHeight, flexGrow: 0 }}
          contentContainerStyle={{ gap: space.xs, paddingVertical: space.xs }}
        >
          {tripTitle ? <Text variant="kicker">{tripTitle}</Text> : null}
          <FirstNotice stuck={stuck[0]} collision={collisions[0]} notice={notices[0]} />
          {more.length > 0 && (
            <Text variant="meta" center>
              {t('members.sync.more', { count: more.length })}
            </Text>
          )}
        </ScrollView>
      )}
      {!tripId && <HeldInviteNotice />}
    </>
  );
}
