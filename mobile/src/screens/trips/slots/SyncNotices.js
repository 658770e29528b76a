import { useSync } from '../../../sync';
import { HeldInviteNotice } from '../../members/HeldInviteNotice';
import { SyncStatus } from '../../members/SyncStatus';
import { UnsentEditNotice } from '../../members/UnsentEditNotice';

/** The state of the queue, for one trip or for all. Notices come one at a time, so that they never crowd out the plan. */
export function SyncNotices({ tripId }) {
  const [notice, ...more] = useSync((state) => state.notices).filter((each) => !tripId || each.tripId === tripId);
  return (
    <>
      <SyncStatus tripId={tripId} hasConflict={notice?.kind === 'conflict'} />
      {notice && <UnsentEditNotice key={notice.id} notice={notice} moreCount={more.length} />}
      {!tripId && <HeldInviteNotice />}
    </>
  );
}
