// The owner's controls in the preview. Whatever is private here sits in a dashed box, apart from what the public sees.
import { Button, Row, Stack, Text, toastError } from '../../components';
import { useTranslation } from '../../i18n';
import { radius, space, themedStyles } from '../../theme';
import { Eye, EyeOff, Lock, LockOpen } from '../../theme/icons';

function Tool({ action, name, ...button }) {
  const { t } = useTranslation();
  return (
    <Button
      small
      kind="plain"
      title={t(`publishing.${action}`)}
      label={t(`publishing.${action}Label`, { name })}
      {...button}
    />
  );
}

function Withheld({ caption, text, children }) {
  const styles = useStyles();
  return (
    <Row style={styles.withheld}>
      <Stack grow gap="none">
        <Text variant="label" tone="muted">
          {caption}
        </Text>
        <Text variant="meta" tone="text">
          {text}
        </Text>
      </Stack>
      {children}
    </Row>
  );
}

/** Shares or hides the note of a trip, day or stop. `children` are more buttons for the same row. */
export function NoteTools({ holder: { note, notePrivate }, name, onEdit, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toggle = () => onEdit({ notePrivate: !notePrivate }).catch(toastError);
  const isShared = Boolean(note) && !notePrivate;
  return (
    <>
      {note && notePrivate ? (
        <Withheld caption={t('publishing.privateNote')} text={note}>
          <Tool action="shareNote" name={name} icon={LockOpen} onPress={toggle} style={styles.tight} />
        </Withheld>
      ) : null}
      {(isShared || children) && (
        <Row wrap gap="none" style={styles.buttons}>
          {isShared && <Tool action="hideNote" name={name} icon={Lock} onPress={toggle} style={styles.tight} />}
          {children}
        </Row>
      )}
    </>
  );
}

/** `stop` is the private one. `reason` says why it is masked by default, if it is. */
export function StopTools({ stop, masked, reason, onMask, onEdit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toggle = { name: stop.title, onPress: () => onMask(!masked), style: styles.tight };
  if (masked)
    return (
      <Withheld caption={t(`publishing.reasons.${reason ?? 'choice'}`)} text={stop.title}>
        <Tool action="show" icon={Eye} {...toggle} />
      </Withheld>
    );
  return (
    <NoteTools holder={stop} name={stop.title} onEdit={onEdit}>
      <Tool action="mask" icon={EyeOff} {...toggle} />
    </NoteTools>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  withheld: {
    paddingLeft: 12,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.fieldLine,
  },
  buttons: { justifyContent: 'flex-end', marginTop: -space.xs, marginBottom: -space.sm },
  tight: { paddingHorizontal: space.sm },
}));
