import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from '../../i18n';
import { Button, Stack, Text, toast, toastError } from '..';
import { radius, themedStyles } from '../../theme';

/** A small button whose failure is shown. */
export const NoticeButton = ({ onPress, ...button }) => (
  <Button small kind="card" onPress={() => onPress().catch(toastError)} {...button} />
);

export function CopyButton({ text, ...button }) {
  const { t } = useTranslation();
  async function copy() {
    if (await setStringAsync(text)) toast(t('members.sync.copied'));
  }
  return <NoticeButton title={t('members.sync.copy')} onPress={copy} {...button} />;
}

/** One person's text, under a line that says whose it is. */
export function TextVersion({ whose, text, numberOfLines }) {
  const styles = useStyles();
  return (
    <Stack gap="none" style={styles.version}>
      <Text variant="kicker">{whose}</Text>
      <Text selectable numberOfLines={numberOfLines}>
        {text}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  version: { paddingVertical: 6, paddingHorizontal: 10, borderRadius: radius.tile, backgroundColor: colors.card },
}));
