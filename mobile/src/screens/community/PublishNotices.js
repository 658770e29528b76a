import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Share2 from 'lucide-react-native/icons/share-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button, Card, confirm, IconTile, ListRow, Notice, Row, Text, toast, toastError } from '../../components';
import { t } from '../../i18n';
import { shareTrip } from './shareTrip';

const WARNINGS_SHOWN = 8;

const say = (key, values) => t(`community.publish.${key}`, values);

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

export function Warnings({ warnings }) {
  const lines = [
    ...new Set(warnings.map((one) => say(`warnings.${one.kind}`, { found: one.found, where: placeOf(one) }))),
  ];
  const more = lines.length > WARNINGS_SHOWN ? [say('warnings.more', { count: lines.length - WARNINGS_SHOWN })] : [];
  if (lines.length === 0) return null;
  return (
    <Notice tone="warning" icon={TriangleAlert} title={say('warnings.title')} message={say('warnings.intro')}>
      <Bullets lines={[...lines.slice(0, WARNINGS_SHOWN), ...more]} />
    </Notice>
  );
}

export function PublishedStatus({ trip, published, copyCount, onView, onUnpublish }) {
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
              title={t('community.view.share')}
              onPress={() => shareTrip({ title: trip.title, url: published.url })}
            />
            <Button small kind="soft" title={say('view')} label={say('viewLabel')} onPress={onView} />
          </>
        )}
        <Button small kind="danger" title={say('unpublish')} onPress={() => unpublish().catch(toastError)} />
      </Row>
    </Card>
  );
}
