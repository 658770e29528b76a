import { Button, Card, confirm, IconTile, ListRow, Notice, Row, Text, toast, toastError } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { EyeOff, Globe, Lock, Share2, TriangleAlert } from '../../theme/icons';
import { shareTrip } from './PublicItinerary';

const WARNINGS_SHOWN = 8;
const WARNINGS_ASKED = 3;
const GROW = { flexGrow: 1 };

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
  const { t } = useTranslation();
  const lines = [
    maskedStops > 0 && t('publishing.heldBack.stops', { count: maskedStops }),
    notes > 0 && t('publishing.heldBack.notes', { count: notes }),
  ];
  return (
    <Notice tone="action" icon={Lock} title={t('publishing.heldBack.title')} message={t('publishing.heldBack.always')}>
      <Bullets lines={lines.filter(Boolean)} />
    </Notice>
  );
}

function placeOf({ field, dayNumber, stopTitle }) {
  if (stopTitle)
    return i18n.t(field === 'note' ? 'publishing.warnings.stopNote' : 'publishing.warnings.stop', {
      stopTitle,
      dayNumber,
    });
  return dayNumber ? i18n.t('publishing.warnings.day', { dayNumber }) : i18n.t(`publishing.warnings.trip.${field}`);
}

function linesOf(warnings, most) {
  const lines = [
    ...new Set(
      warnings.map((one) => i18n.t(`publishing.warnings.${one.kind}`, { found: one.found, where: placeOf(one) })),
    ),
  ];
  return lines.length > most
    ? [...lines.slice(0, most), i18n.t('publishing.warnings.more', { count: lines.length - most })]
    : lines;
}

export function Warnings({ warnings }) {
  const { t } = useTranslation();
  if (warnings.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={t('publishing.warnings.title')}
      message={t('publishing.warnings.intro')}
    >
      <Bullets lines={linesOf(warnings, WARNINGS_SHOWN)} />
    </Notice>
  );
}

/** The user can tap Publish without scrolling to the warnings, so personal details also raise a question. */
export async function isWantedDespite(warnings) {
  const personal = warnings.filter(({ kind }) => kind !== 'event');
  if (personal.length === 0) return true;
  return confirm({
    title: i18n.t('publishing.warnings.question'),
    message: linesOf(personal, WARNINGS_ASKED).join('\n\n'),
    confirmLabel: i18n.t('publishing.warnings.publishAnyway'),
    cancelLabel: i18n.t('publishing.warnings.goBack'),
  });
}

export function PublishedStatus({ trip, published, copyCount, onView, onUnpublish }) {
  const { t } = useTranslation();
  const hidden = trip.status === 'hidden';

  async function unpublish() {
    const question = {
      title: t('publishing.unpublishTitle'),
      message: t('publishing.unpublishMessage'),
      confirmLabel: t('publishing.unpublish'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await onUnpublish();
    toast(t('publishing.unpublished'));
  }

  return (
    <Card>
      <ListRow
        start={<IconTile icon={hidden ? EyeOff : Globe} tone={hidden ? 'warning' : 'action'} />}
        title={t(hidden ? 'publishing.underReview' : 'publishing.live')}
        detail={t('publishing.copied', { count: copyCount })}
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
            <Button
              small
              kind="soft"
              title={t('publishing.view')}
              label={t('publishing.viewLabel')}
              style={GROW}
              onPress={onView}
            />
          </>
        )}
        <Button
          small
          kind="danger"
          style={GROW}
          title={t('publishing.unpublish')}
          onPress={() => unpublish().catch(toastError)}
        />
      </Row>
    </Card>
  );
}
