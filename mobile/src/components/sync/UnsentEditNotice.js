import { can } from '../../../../domain/trips/members.js';
import { TEXT_FIELDS } from '../../../../domain/trips/merging.js';
import { confirm, Notice, Row, Text } from '..';
import { i18n, useTranslation } from '../../i18n';
import { tripActions, useCachedTrip } from '../../sync';
import { typedTextOf } from '../../sync/notices';
import { CopyButton, NoticeButton, TextVersion } from './NoticeParts';
import { editName, lossTitle, memberName } from './words';
import { fieldNames } from './describeChange';

function wordsFor(notice, trip, hasText) {
  if (notice.kind === 'lost')
    return {
      title: lossTitle(notice.tripTitle),
      message: i18n.t(`members.sync.lost.${hasText ? 'withText' : 'message'}`),
    };
  const [edit] = notice.edits;
  const what = editName(edit);
  if (notice.kind === 'refused')
    return {
      title: i18n.t('members.sync.refused', { what }),
      message: notice.message ?? i18n.t('members.sync.stopDeleted', edit),
    };
  return {
    title: i18n.t('members.sync.updatedBy', { names: memberName(trip, notice.byUserId) }),
    message: i18n.t('members.sync.conflict', { what }),
  };
}

/** What "Keep theirs" gives up, besides any text that is shown. A note's privacy goes with the note. */
function otherChangesOf({ edits: [{ changes }] }) {
  const isShown = (field) =>
    (TEXT_FIELDS.includes(field) && changes[field]) || (field === 'notePrivate' && 'note' in changes);
  const fields = fieldNames(Object.keys(changes).filter((field) => !isShown(field))).join(', ');
  return fields ? i18n.t('members.sync.changed', { fields }) : null;
}

/** An edit that did not land: why, what its author typed, and a way to put it back or keep a copy. */
export function UnsentEditNotice({ notice }) {
  const { t } = useTranslation();
  const trip = useCachedTrip(notice.tripId);
  const typed = typedTextOf(notice);
  const canInsist = notice.kind === 'conflict' && Boolean(trip) && can(trip.role, 'edit');
  const otherChanges = canInsist && otherChangesOf(notice);

  // The server never took this text, so this notice is the only place that has it.
  async function dismiss() {
    const sure =
      !typed ||
      (await confirm({
        title: t('members.sync.discard.title'),
        message: typed,
        confirmLabel: t('common.discard.confirm'),
        destructive: true,
      }));
    if (sure) await tripActions.dismissNotice(notice.id);
  }

  return (
    <Notice tone={notice.kind === 'refused' ? 'danger' : 'warning'} {...wordsFor(notice, trip, Boolean(typed))}>
      {typed ? <TextVersion whose={t('members.collision.yours')} text={typed} numberOfLines={3} /> : null}
      {otherChanges && <Text variant="label">{otherChanges}</Text>}
      <Row wrap gap="xs">
        {canInsist && <NoticeButton title={t('members.sync.useMine')} onPress={() => tripActions.insistOn(notice)} />}
        {typed ? <CopyButton text={typed} /> : null}
        <NoticeButton
          kind="quiet"
          title={t(`members.sync.${canInsist ? 'keepTheirs' : 'dismiss'}`)}
          onPress={dismiss}
        />
      </Row>
    </Notice>
  );
}
