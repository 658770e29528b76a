import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { can } from '../../../../domain/trips/members.js';
import { useTranslation } from '../../i18n';
import { readTrip, tripActions, useSync, useTripPoll } from '../../sync';
import { typedTextOf } from '../../sync/notices';
import { Notice, Placeholder, Row, Text } from '..';
import { Page, PageNotice } from '../ui/Page';
import { Eye, Luggage, Pencil } from '../../theme/icons';
import { CopyButton, NoticeButton, TextVersion } from './NoticeParts';
import { editName, lossTitle, roleWords } from './words';

const useNotice = (kind, tripId) =>
  useSync(({ notices }) => notices.find((notice) => notice.kind === kind && notice.tripId === tripId));

export function RoleNotice({ notice }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon={can(notice.role, 'edit') ? Pencil : Eye}
      {...roleWords(notice.wasOwner ? 'formerOwner' : notice.role, notice.tripTitle)}
    >
      <Row>
        <NoticeButton title={t('members.collision.done')} onPress={() => tripActions.dismissNotice(notice.id)} />
      </Row>
    </Notice>
  );
}

/** On a form that can no longer be saved. It names the edits that the screen had already shown as made. */
function FormClosedNotice({ tripId, title, isGone }) {
  const { t } = useTranslation();
  const unsaved = useSync(
    useShallow(({ notices }) =>
      notices
        .filter((notice) => notice.tripId === tripId && (notice.kind === 'lost' || notice.code === 'forbidden'))
        .flatMap((notice) => notice.edits),
    ),
  );
  const words = isGone
    ? { title: lossTitle(title), message: t('members.sync.lost.message') }
    : roleWords('viewer', title);
  return (
    <Notice tone="danger" title={words.title} message={`${words.message} ${t('members.access.typedStays')}`}>
      {unsaved.length > 0 && (
        <Text variant="label" numberOfLines={2}>
          {t('members.access.unsaved', { what: unsaved.map(editName).join(', ') })}
        </Text>
      )}
    </Notice>
  );
}

function TripGone({ loss }) {
  const { t } = useTranslation();
  const title = loss?.tripTitle;
  const navigation = useNavigation();
  const typed = loss && typedTextOf(loss);

  function leave() {
    // A notice that holds unsent text stays on the Trips list until that text is discarded.
    if (loss && !typed) tripActions.dismissNotice(loss.id).catch(console.warn);
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  return (
    <Page>
      <Placeholder
        icon={Luggage}
        tone="brown"
        title={title ? lossTitle(title) : t('trips.gone.title')}
        message={t(title ? 'members.sync.lost.message' : 'trips.gone.message')}
        action={{ title: t('trips.gone.back'), kind: 'soft', onPress: leave }}
      />
      {typed ? (
        <>
          <TextVersion whose={t('members.sync.lost.unsent')} text={typed} />
          <CopyButton kind="soft" text={typed} />
        </>
      ) : null}
    </Page>
  );
}

/**
 * Goes around every screen of a trip, and polls it. A changed role shows as a notice under the screen's heading.
 * A trip that is lost replaces the screen, unless that `isForm` and was open, in which case what was typed stays.
 */
export function TripAccess({ tripId, isForm, children }) {
  const { error } = useTripPoll(tripId);
  const [role, title] = useSync(useShallow(() => [readTrip(tripId)?.role, readTrip(tripId)?.title]));
  const [loss, newRole] = [useNotice('lost', tripId), useNotice('role', tripId)];
  const isGone = !role && (Boolean(loss) || error?.status === 404);
  const mayEdit = Boolean(role) && can(role, 'edit');

  const [editedTitle, setEditedTitle] = useState(null);
  if (isForm && mayEdit && editedTitle !== title) setEditedTitle(title);
  const isFormClosed = editedTitle !== null && !mayEdit;

  const notice = useMemo(() => {
    if (isFormClosed) return <FormClosedNotice tripId={tripId} title={editedTitle} isGone={!role} />;
    return newRole && <RoleNotice notice={newRole} />;
  }, [isFormClosed, tripId, editedTitle, role, newRole]);

  if (isGone && !isFormClosed) return <TripGone loss={loss} />;
  return <PageNotice value={notice}>{children}</PageNotice>;
}
