import { ActivityIndicator, Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { COLUMN_WIDTH, radius, space, themedStyles } from '../../theme';
import { X } from '../../theme/icons';
import { RoundButton } from './Button';
import { Row, Stack } from './Layout';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { ToastHost } from './Toast';
import { useGestureParts } from './useGestureParts';

const ORIENTATIONS = ['portrait', 'landscape'];

/**
 * A bottom sheet, open for as long as it is rendered. Close it before navigating or asking `confirm`,
 * since iOS shows one modal at a time. Typing belongs on a screen, where a stray tap loses nothing.
 */
export function Sheet({ title, kicker, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { GestureRoot = View, SlidingPanel } = useGestureParts() ?? {};
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType="none"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureRoot style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={styles.column}>
          {SlidingPanel ? (
            <SlidingPanel
              onClose={onClose}
              maxHeight={height - insets.top - 56}
              style={styles.sheet}
              contentStyle={StyleSheet.flatten([styles.content, { paddingBottom: insets.bottom + space.lg }])}
              grip={Grip}
            >
              <Row>
                <Stack grow gap="none">
                  {kicker ? <Text variant="kicker">{kicker}</Text> : null}
                  <Text variant="heading">{title}</Text>
                </Stack>
                <RoundButton icon={X} kind="quiet" label={t('common.close')} onPress={onClose} />
              </Row>
              {children}
            </SlidingPanel>
          ) : (
            <ActivityIndicator aria-label={t('common.loading')} size="large" style={styles.loading} />
          )}
        </View>
        <ToastHost inSheet />
        <TapShield />
      </GestureRoot>
    </Modal>
  );
}

function Grip() {
  return <View style={useStyles().grip} />;
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', pointerEvents: 'box-none' },
  sheet: { backgroundColor: colors.card, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: space.sm,
    borderRadius: 2,
    backgroundColor: colors.line,
  },
  loading: { marginTop: 'auto', padding: space.xl },
  content: { paddingHorizontal: space.md, gap: 12 },
}));
