import { setStringAsync } from 'expo-clipboard';
import { can } from '../../../../domain/permissions.js';
import { Button, confirm, Notice, Row, Text, toast, toastError } from '../../components';
import { t } from '../../i18n';
import { tripActions, useCachedTrip } from '../../sync';
import { typedTextOf } from '../../sync/notices';
import { space } from '../../theme';
import { fieldNames } from './describeChange';
import { memberName } from './SyncStatus';

function wordsFor(notice, trip, hasText) {
  if (notice.kind === 'lost') {
    return {
      title: t('members.sync.lost.title', { title: notice.tripTitle, context: notice.tripTitle ? 'named' : undefined }),
      message: t(hasText ? 'members.sync.lost.withText' : 'members.sync.lost.message'),
    };
  }
  const [{ kind, title }] = notice.edits;
  const what = t(`members.sync.edits.${kind}`, { title });
  if (notice.kind === 'refused') return { title: t('members.sync.refused', { what }), message: notice.message };
  return {
    title: t('members.sync.updatedBy', { names: memberName(trip, notice.byUserId) }),
    message: t('members.sync.conflict', { what }),
  };
}

/** What "Use mine" would do: the note that it replaces, or for an edit with no text, what it changes. */
function stakesOf({ edits: [{ targetId, changes }] }, trip, hasText) {
  const record = [...trip.stops, ...trip.days, trip].find(({ id }) => id === targetId);
  if ('note' in changes && record?.note) return t('members.sync.theirs', { text: record.note });
  const fields = fieldNames(Object.keys(changes)).join(', ');
  return !hasText && fields ? t('members.sync.changed', { fields }) : null;
}

/** An edit that did not land: why, what its author typed, and a way to put it back or keep a copy. */
export function UnsentEditNotice({ notice, moreCount }) {
  const trip = useCachedTrip(notice.tripId);
  const typed = typedTextOf(notice);
  const canInsist = notice.kind === 'conflict' && Boolean(trip) && can(trip.role, 'edit');
  const stakes = canInsist && stakesOf(notice, trip, Boolean(typed));

  async function copy() {
    if (await setStringAsync(typed)) toast(t('members.sync.copied'));
  }

  async function dismiss() {
    const sure =
      !typed ||
      canInsist ||
      (await confirm({
        title: t('members.sync.discard.title'),
        message: typed,
        confirmLabel: t('common.discard.confirm'),
        destructive: true,
      }));
    if (sure) await tripActions.dismissNotice(notice.id);
  }

  const action = (key, kind, run) => (
    <Button small kind={kind} title={t(`members.sync.${key}`)} onPress={() => run().catch(toastError)} />
  );
  return (
    <Notice
      style={{ marginVertical: space.xs }}
      tone={notice.kind === 'refused' ? 'danger' : 'warning'}
      {...wordsFor(notice, trip, Boolean(typed))}
    >
      {typed ? (
        <Text selectable numberOfLines={3}>
          {t(canInsist ? 'members.sync.mine' : 'members.sync.typed', { text: typed })}
        </Text>
      ) : null}
      {stakes ? (
        <Text variant="meta" numberOfLines={2}>
          {stakes}
        </Text>
      ) : null}
      <Row wrap gap="xs" style={{ marginTop: space.xs }}>
        {canInsist && action('useMine', 'card', () => tripActions.insistOn(notice))}
        {typed && !canInsist ? action('copy', 'card', copy) : null}
        {action(canInsist ? 'keepTheirs' : 'dismiss', 'quiet', dismiss)}
      </Row>
      {moreCount > 0 && <Text variant="meta">{t('members.sync.more', { count: moreCount })}</Text>}
    </Notice>
  );
}
