import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { can } from '../../../../domain/permissions.js';
import { TEXT_FIELDS } from '../../../../domain/typedText.js';
import { Button, confirm, Notice, Row, Sheet, Stack, Text, toast, toastError } from '../../components';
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

/** The text that "Use mine" would replace. */
function theirTextOf({ edits: [{ targetId, changes }] }, trip) {
  const record = [...trip.stops, ...trip.days, trip].find(({ id }) => id === targetId);
  return TEXT_FIELDS.map((field) => field in changes && record?.[field])
    .filter(Boolean)
    .join('\n');
}

/** What "Keep theirs" gives up, besides the text that is shown. A note's privacy goes with the note. */
function otherChangesOf({ edits: [{ changes }] }, typed) {
  const isShown = (field) =>
    (TEXT_FIELDS.includes(field) && changes[field]) || (field === 'notePrivate' && 'note' in changes);
  const fields = fieldNames(Object.keys(changes).filter((field) => !isShown(field))).join(', ');
  return fields ? t(typed ? 'members.sync.alsoChanged' : 'members.sync.changed', { fields }) : null;
}

const Version = ({ whose, text }) =>
  text ? (
    <Stack gap="xs">
      <Text variant="kicker">{t(`members.sync.compare.${whose}`)}</Text>
      <Text selectable>{text}</Text>
    </Stack>
  ) : null;

/** An edit that did not land: why, what its author typed, and a way to put it back or keep a copy. */
export function UnsentEditNotice({ notice, moreCount }) {
  const trip = useCachedTrip(notice.tripId);
  const typed = typedTextOf(notice);
  const canInsist = notice.kind === 'conflict' && Boolean(trip) && can(trip.role, 'edit');
  const theirs = canInsist ? theirTextOf(notice, trip) : '';
  const otherChanges = canInsist && otherChangesOf(notice, typed);
  const [comparedId, setComparedId] = useState(null);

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
      {otherChanges && <Text variant="label">{otherChanges}</Text>}
      {theirs ? (
        <Text variant="meta" numberOfLines={2}>
          {t('members.sync.theirs', { text: theirs })}
        </Text>
      ) : null}
      <Row wrap gap="xs" style={{ marginTop: space.xs }}>
        {canInsist && action('useMine', 'card', () => tripActions.insistOn(notice))}
        {typed && !canInsist ? action('copy', 'card', copy) : null}
        {action(canInsist ? 'keepTheirs' : 'dismiss', 'quiet', dismiss)}
        {canInsist && (typed || theirs) ? action('compare.open', 'quiet', async () => setComparedId(notice.id)) : null}
      </Row>
      {canInsist && comparedId === notice.id && (
        <Sheet title={t('members.sync.compare.title')} onClose={() => setComparedId(null)}>
          <Version whose="mine" text={typed} />
          {otherChanges && <Text variant="label">{otherChanges}</Text>}
          <Version whose="theirs" text={theirs} />
          <Row wrap gap="xs">
            {action('useMine', 'soft', () => tripActions.insistOn(notice))}
            {action('keepTheirs', 'soft', dismiss)}
            {typed ? action('copy', 'quiet', copy) : null}
          </Row>
        </Sheet>
      )}
      {moreCount > 0 && <Text variant="meta">{t('members.sync.more', { count: moreCount })}</Text>}
    </Notice>
  );
}
