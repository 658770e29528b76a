import { can } from '../../../../domain/trips/members.js';
import { bringBackStop } from '../../api/members';
import { Avatar, Button, Card, IconTile, Row, Stack, Text, toast, toastError } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { momentText } from '../../i18n/format';
import { useUser } from '../../store/session';
import { tripActions } from '../../sync';
import { stopIn } from '../../sync/actions';
import { space, themedStyles } from '../../theme';
import { describeChange, restoringEdit } from '../../components/sync/describeChange';
import { Split, Undo2 as Undo } from '../../theme/icons';

function OverwrittenText({ change, field, text, label, trip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const edit = can(trip.role, 'edit') && restoringEdit(change, field, text, trip);
  const restore = () =>
    tripActions.rewrite(trip.id, edit).then(() => toast(t(`members.history.restored.${field}`)), toastError);
  return (
    <Stack gap="xs" style={styles.before}>
      <Text variant="kicker">{label}</Text>
      <Text selectable>{text}</Text>
      {edit && (
        <Button
          small
          kind="soft"
          icon={Undo}
          title={t('members.history.restore')}
          style={styles.restore}
          onPress={restore}
        />
      )}
    </Stack>
  );
}

function BringBack({ change: { targetId, details }, trip }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!can(trip.role, 'edit') || stopIn(trip, targetId)) return null;
  const bringBack = () =>
    bringBackStop(trip.id, targetId).then(
      () => toast(t('members.history.broughtBack', { title: details.title })),
      toastError,
    );
  return (
    <Button
      small
      kind="soft"
      icon={Undo}
      title={t('members.history.bringBack')}
      style={styles.bringBack}
      onPress={bringBack}
    />
  );
}

function textsOf({ kind, details: { before = {}, kept = {} } }) {
  const listed = (texts, labelOf) =>
    Object.entries(texts)
      .filter(([, text]) => text)
      .map(([field, text]) => ({ field, text, label: i18n.t(`members.history.${labelOf(field)}`) }));
  if (kind !== 'collision') return listed(before, (field) => `before.${field}`);
  return [...listed(kept, () => 'collided.kept'), ...listed(before, () => 'collided.lost')];
}

export function ChangeCard({ change, trip }) {
  const styles = useStyles();
  const { sentence, fields } = describeChange(change, trip, useUser().id);
  return (
    <Card>
      <Row style={styles.row}>
        {change.kind === 'collision' ? (
          <IconTile icon={Split} tone="brown" size={36} />
        ) : (
          <Avatar name={change.displayName ?? '?'} />
        )}
        <Stack grow gap="none">
          <Text variant="strong">{sentence}</Text>
          <Text variant="meta">{[momentText(change.createdAt), ...fields].join(' · ')}</Text>
        </Stack>
      </Row>
      {change.kind === 'stop_removed' && <BringBack change={change} trip={trip} />}
      {textsOf(change).map((shown) => (
        <OverwrittenText key={shown.label + shown.field} change={change} trip={trip} {...shown} />
      ))}
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { gap: 12, alignItems: 'flex-start' },
  before: { marginLeft: 48, paddingLeft: 12, borderLeftWidth: 3, borderLeftColor: colors.line },
  bringBack: { alignSelf: 'flex-start', marginLeft: 48 },
  restore: { alignSelf: 'flex-start', marginTop: space.xs },
}));
