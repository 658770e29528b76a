import { Button, Card, confirm, IconTile, ListRow, Notice, Row, Text, toast, toastError } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { EyeOff, Globe, Lock, Share2, TriangleAlert } from '../../theme/icons';
import { shareTrip } from './shareTrip';

const WARNINGS_SHOWN = 8;
const WARNINGS_ASKED = 3;
const GROW = { flexGrow: 1 };

const say = (key, values) => i18n.t(`community.publish.${key}`, values);

const Bullets = ({ lines }) =>
  lines.map((line) => (
    <Row key={line} style={{ alignItems: 'flex-start' }}>
      <Text variant="meta" aria-hidden>
        •
      </Text>
      <Text variant="meta" tone="text" style={{ flex: 1 }}>
        {line}
      </Text>
    </Row>
  ));

export function HeldBack({ maskedStops, notes }) {
  const lines = [
    maskedStops > 0 && say('heldBack.stops', { count: maskedStops }),
    notes > 0 && say('heldBack.notes', { count: notes }),
  ];
  return (
    <Notice tone="action" icon={Lock} title={say('heldBack.title')} message={say('heldBack.always')}>
      <Bullets lines={lines.filter(Boolean)} />
    </Notice>
  );
}

function placeOf({ field, dayNumber, stopTitle }) {
  if (stopTitle) return say(field === 'note' ? 'warnings.stopNote' : 'warnings.stop', { stopTitle, dayNumber });
  return dayNumber ? say('warnings.day', { dayNumber }) : say(`warnings.trip.${field}`);
}

function linesOf(warnings, most) {
  const lines = [
    ...new Set(warnings.map((one) => say(`warnings.${one.kind}`, { found: one.found, where: placeOf(one) }))),
  ];
  return lines.length > most ? [...lines.slice(0, most), say('warnings.more', { count: lines.length - most })] : lines;
}

export const Warnings = ({ warnings }) =>
  warnings.length > 0 && (
    <Notice tone="warning" icon={TriangleAlert} title={say('warnings.title')} message={say('warnings.intro')}>
      <Bullets lines={linesOf(warnings, WARNINGS_SHOWN)} />
    </Notice>
  );

/** The button is in reach before the warnings have been scrolled to, so personal details are asked about. */
export async function isWantedDespite(warnings) {
  const personal = warnings.filter(({ kind }) => kind !== 'event');
  if (personal.length === 0) return true;
  return confirm({
    title: say('warnings.question'),
    message: linesOf(personal, WARNINGS_ASKED).join('\n\n'),
    confirmLabel: say('warnings.publishAnyway'),
    cancelLabel: say('warnings.goBack'),
  });
}

export function PublishedStatus({ trip, published, copyCount, onView, onUnpublish }) {
  const { t } = useTranslation();
  const hidden = trip.status === 'hidden';

  async function unpublish() {
    const question = { title: say('unpublishTitle'), message: say('unpublishMessage'), confirmLabel: say('unpublish') };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await onUnpublish();
    toast(say('unpublished'));
  }

  return (
    <Card>
      <ListRow
        start={<IconTile icon={hidden ? EyeOff : Globe} tone={hidden ? 'warning' : 'action'} />}
        title={say(hidden ? 'underReview' : 'live')}
        detail={say('copied', { count: copyCount })}
      />
      <Row wrap>
        {!hidden && (
          <>
            <Button
              small
              kind="soft"
              icon={Share2}
              style={GROW}
              title={t('community.view.share')}
              onPress={() => shareTrip({ title: trip.title, url: published.url })}
            />
            <Button small kind="soft" title={say('view')} label={say('viewLabel')} style={GROW} onPress={onView} />
          </>
        )}
        <Button
          small
          kind="danger"
          style={GROW}
          title={say('unpublish')}
          onPress={() => unpublish().catch(toastError)}
        />
      </Row>
    </Card>
  );
}
