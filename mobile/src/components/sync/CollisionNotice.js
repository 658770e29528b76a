import { useState } from 'react';
import { can } from '../../../../domain/trips/members.js';
import { bothTexts, holdsText } from '../../../../domain/trips/merging.js';
import { typeHasField } from '../../../../domain/trips/stops.js';
import { bringBackStop } from '../../api/members';
import { i18n, useTranslation } from '../../i18n';
import { shortDay } from '../../i18n/format';
import { tripActions, useCachedTrip } from '../../sync';
import { findRecord } from '../../sync/actions';
import { Notice, Row, Sheet, Text } from '..';
import { CopyButton, NoticeButton, TextVersion } from './NoticeParts';
import { memberName } from './words';

const say = (key, values) => i18n.t(`members.collision.${key}`, values);

const LINES_SHOWN = 3;
const mayBeCut = (text) => text.length > 70 || text.split('\n').length > LINES_SHOWN;

/** The titles of the buttons that bring the lost text back and that leave things as they are. */
const CHOICES = {
  lost: ['sync.useMine', 'sync.keepTheirs'],
  won: ['sync.useTheirs', 'sync.keepMine'],
  own: ['collision.useEarlier', 'collision.keepCurrent'],
};

function sideOf({ userId, keptBy, lostBy }) {
  if (keptBy !== userId) return 'lost';
  return lostBy === userId ? 'own' : 'won';
}

function subjectOf({ targetId, title }, trip, record) {
  if (title) return say('what.stop', { title: record?.title ?? title });
  if (targetId === trip.id) return say('what.trip');
  return record ? say('what.day', { date: shortDay(record.date) }) : say('what.removedDay');
}

function wordsFor(collision, trip, { record, side, isSettled }) {
  const values = {
    what: subjectOf(collision, trip, record),
    name: memberName(trip, side === 'lost' ? collision.keptBy : collision.lostBy),
  };
  if (!record && collision.title && !collision.keptText)
    return { title: say(`removed.${side}.title`, values), message: say(`removed.${side}.message`, values) };
  return { title: say(`title.${collision.field}`, values), message: say(isSettled ? 'settled' : side, values) };
}

function Versions({ collision, trip, current, numberOfLines }) {
  const { userId, keptText, keptBy, lostText, lostBy } = collision;
  const whose = (author) => (author === userId ? say('yours') : say('theirs', { name: memberName(trip, author) }));
  const isOwn = keptBy === lostBy;
  return (
    <>
      {current ? (
        <TextVersion
          whose={current === keptText && !isOwn ? say('shown', { whose: whose(keptBy) }) : say('now')}
          text={current}
          numberOfLines={numberOfLines}
        />
      ) : null}
      {!holdsText(collision.field, current, lostText) && (
        <TextVersion whose={isOwn ? say('earlier') : whose(lostBy)} text={lostText} numberOfLines={numberOfLines} />
      )}
    </>
  );
}

/** Two texts that were written without sight of each other. Each author gets this until they have answered it. */
export function CollisionNotice({ collision }) {
  const { t } = useTranslation();
  const { tripId, id, targetId, field, keptText, lostText } = collision;
  const trip = useCachedTrip(tripId);
  const [isOpen, setOpen] = useState(false);
  if (!trip) return null;

  const record = findRecord(trip, targetId);
  const current = record ? (record[field] ?? '') : keptText;
  const side = sideOf(collision);
  const isSettled = holdsText(field, current, lostText);
  const mayEdit = can(trip.role, 'edit');
  const mayChoose = mayEdit && Boolean(record) && typeHasField(record.type, field) && !isSettled;
  const both = current && bothTexts(field, lostText, current);
  const [useLost, keepCurrent] = CHOICES[side].map((key) => t(`members.${key}`));
  const write = (text) => () => tripActions.settleCollision(tripId, collision, text);
  const dismiss = () => tripActions.dismissCollision(tripId, id);

  const buttons = (kind) => (
    <>
      {mayChoose && both ? (
        <NoticeButton kind="primary" title={t('members.sync.keepBoth')} onPress={write(both)} />
      ) : null}
      {mayChoose && <NoticeButton kind={kind} title={useLost} onPress={write(lostText)} />}
      {mayEdit && !record && collision.title ? (
        <NoticeButton
          kind={kind}
          title={t('members.history.bringBack')}
          onPress={() => bringBackStop(tripId, targetId)}
        />
      ) : null}
      {!mayChoose && !isSettled && <CopyButton kind={kind} text={lostText} />}
      <NoticeButton kind={kind} title={mayChoose ? keepCurrent : say('done')} onPress={dismiss} />
    </>
  );
  const words = wordsFor(collision, trip, { record, side, isSettled });
  const versions = { collision, trip, current };
  return (
    <Notice tone="warning" {...words}>
      <Versions {...versions} numberOfLines={LINES_SHOWN} />
      <Row wrap gap="xs">
        {buttons('card')}
      </Row>
      <Row>
        <Text variant="meta" style={{ flex: 1 }}>
          {say('inHistory')}
        </Text>
        {[current, lostText].some(mayBeCut) && (
          <NoticeButton kind="quiet" title={say('readAll')} onPress={async () => setOpen(true)} />
        )}
      </Row>
      {isOpen && (
        <Sheet title={words.title} onClose={() => setOpen(false)}>
          <Versions {...versions} />
          <Row wrap gap="xs">
            {buttons('soft')}
          </Row>
        </Sheet>
      )}
    </Notice>
  );
}
