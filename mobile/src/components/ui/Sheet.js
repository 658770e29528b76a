import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { COLUMN_WIDTH, radius, space, themedStyles } from '../../theme';
import { X } from '../../theme/icons';
import { RoundButton } from './Button';
import { Row, Stack } from './Layout';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { ToastHost } from './Toast';

const OPENING = { duration: 180 };
const ORIENTATIONS = ['portrait', 'landscape'];

const Backing = ({ style }) => <View style={style} />;

/**
 * A bottom sheet, open for as long as it is rendered. Close it before navigating or asking `confirm`,
 * since iOS shows one modal at a time. Typing belongs on a screen, where a stray tap loses nothing.
 */
export function Sheet({ title, kicker, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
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
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={styles.column}>
          <BottomSheet
            enablePanDownToClose
            onClose={onClose}
            animationConfigs={OPENING}
            maxDynamicContentSize={height - insets.top - 56}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={Backing}
            backgroundStyle={styles.sheet}
            handleComponent={Grip}
          >
            <BottomSheetScrollView
              contentContainerStyle={StyleSheet.flatten([styles.content, { paddingBottom: insets.bottom + space.lg }])}
            >
              <Row>
                <Stack grow gap="none">
                  {kicker ? <Text variant="kicker">{kicker}</Text> : null}
                  <Text variant="heading">{title}</Text>
                </Stack>
                <RoundButton icon={X} kind="quiet" label={t('common.close')} onPress={onClose} />
              </Row>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
        <ToastHost inSheet />
        <TapShield />
      </GestureHandlerRootView>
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
  content: { paddingHorizontal: space.md, gap: 12 },
}));
