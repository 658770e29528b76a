import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';
import { Stack, Text, TextField } from '../../components';
import { ON_STOP_COLOR, space } from '../../theme';
import { LOGO } from '../../theme/logo';
import { useTranslation } from '../../i18n';
import { useHeldInvite } from '../../store/heldInvite';

/** The frame of the screens that come before the tabs. */
export function Welcome({ title, message, children }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.fill}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}
      >
        <Stack gap="sm" style={styles.top}>
          <Svg width={76} height={76} viewBox="0 0 100 100" aria-hidden style={styles.logo}>
            <Rect width={100} height={100} rx={30} fill={LOGO.ground} />
            <Path d={LOGO.pin} fill={ON_STOP_COLOR} />
            <Path d={LOGO.leaf} fill={LOGO.leafColor} />
            <Path d={LOGO.stem} fill="none" stroke={LOGO.ground} strokeWidth={2.6} strokeLinecap="round" />
          </Svg>
          <Text variant="title" center>
            {title}
          </Text>
          {message ? (
            <Text tone="muted" center>
              {message}
            </Text>
          ) : null}
        </Stack>
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

/** The line under the title: the invite that led here, or else what the app is for. */
export function useGreeting() {
  const { t } = useTranslation();
  const { invite } = useHeldInvite();
  return invite ? t('members.join.held', { name: invite.invitedBy, title: invite.title }) : t('auth.pitch');
}

export const EmailField = (field) => {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...field}
    />
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    gap: space.md,
  },
  top: { alignItems: 'center', marginBottom: space.sm },
  logo: { marginBottom: space.sm },
});
