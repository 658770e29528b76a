import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { i18n } from '../../i18n';
import { radius, space, TAB_BAR_CLEARANCE, TARGET, themedStyles } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const useToast = create(() => ({ current: null, sheetCount: 0 }));
const hide = () => useToast.setState({ current: null });

/** A passing message, with an optional `{ title, onPress }`. */
export const toast = (message, action) => useToast.setState({ current: { message, action } });

/** For `.catch`, so that a failed action is never silent. */
export const toastError = (error) => toast(error.message);

/** Says what was done, with an Undo button. `undo` is async, and its failure is shown. */
export const toastWithUndo = (message, undo) =>
  toast(message, { title: i18n.t('common.undo'), onPress: () => undo().catch(toastError) });

function useKeyboardHeight() {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return height;
}

/** A sheet covers the app's own host, so it brings one `inSheet` that takes over while it is open. */
export function ToastHost({ inSheet = false }) {
  const styles = useStyles();
  const current = useToast((state) => (inSheet === state.sheetCount > 0 ? state.current : null));
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();

  useEffect(() => {
    if (!current) return undefined;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(hide, current.action ? 8000 : 4000);
    return () => clearTimeout(timer);
  }, [current]);

  useEffect(() => {
    if (!inSheet) return undefined;
    // Opening a sheet clears an earlier message, unless it has an action such as Undo.
    useToast.setState(({ current: earlier, sheetCount }) => ({
      current: earlier?.action ? earlier : null,
      sheetCount: sheetCount + 1,
    }));
    return () => useToast.setState(({ sheetCount }) => ({ sheetCount: sheetCount - 1 }));
  }, [inSheet]);

  function act() {
    hide();
    current.action.onPress();
  }

  // Above a sheet it covers none of the sheet's buttons.
  const place = inSheet
    ? { top: top + space.sm }
    : { bottom: bottom + Math.max(TAB_BAR_CLEARANCE, keyboard + space.sm) };
  return (
    <View role="status" style={[styles.anchor, place]}>
      {current && (
        <View style={[styles.toast, current.action ? styles.aroundAction : styles.untouchable]}>
          <Text tone="page" style={[styles.message, styles.untouchable]}>
            {current.message}
          </Text>
          {current.action && (
            <Touchable label={current.action.title} onPress={act} style={styles.action}>
              <Text variant="strong" tone="page" style={styles.actionTitle}>
                {current.action.title}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, shadow }) => ({
  anchor: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
    backgroundColor: colors.text,
    ...shadow,
  },
  aroundAction: { pointerEvents: 'box-none' },
  untouchable: { pointerEvents: 'none' },
  message: { flexShrink: 1, maxWidth: 480, paddingVertical: 12 },
  action: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center' },
  actionTitle: { textDecorationLine: 'underline' },
}));
