import { useEffect, useRef, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { MAX_TEXT_SCALE, radius, space, TARGET, themedStyles, useTheme } from '../../theme';
import { Eye, EyeOff, X } from '../../theme/icons';
import { RoundButton } from './Button';
import { useRevealWhen } from './FormScroller';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';

/** A control with its label above, and its error or hint below. */
export const Labelled = ({ label, error, hint, style, children }) => (
  <Stack ref={useRevealWhen(Boolean(error))} style={[{ gap: 6 }, style]}>
    {label ? <Text variant="label">{label}</Text> : null}
    {children}
    {error ? (
      <Text variant="label" tone="danger" role="alert">
        {error}
      </Text>
    ) : null}
    {hint && !error ? <Text variant="meta">{hint}</Text> : null}
  </Stack>
);

// A keyboard would otherwise correct and learn a password while it is shown.
const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false };

/**
 * Props that focus an input when it appears. React Native Web puts the caret back just after mounting, so on a slow
 * phone "Rome" typed at once became "omeR". There, the focus waits until that is done.
 */
function useAutoFocus(autoFocus) {
  const ref = useRef(null);
  const [focusesLater] = useState(autoFocus && Platform.OS === 'web');
  useEffect(() => {
    if (focusesLater) ref.current.focus();
  }, [focusesLater]);
  return focusesLater ? { ref } : { autoFocus };
}

/**
 * `onChange` gets the text. With `hideLabel`, the label is read out and shown as the placeholder.
 * A `clearable` search has a button that empties it, since a pasted link is slow to delete by hand.
 */
export function TextField({
  label,
  hideLabel,
  clearable,
  icon,
  error,
  hint,
  onChange,
  multiline,
  secureTextEntry,
  autoFocus,
  style,
  ...rest
}) {
  const { t } = useTranslation();
  const styles = useFieldStyles();
  const { colors } = useTheme();
  const [isRevealed, setRevealed] = useState(false);
  const focus = useAutoFocus(autoFocus);
  const canClear = clearable && Boolean(rest.value);
  return (
    <Labelled label={hideLabel ? null : label} error={error} hint={hint} style={style}>
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholder={hideLabel ? label : undefined}
          placeholderTextColor={colors.muted}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          multiline={multiline}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && AS_TYPED)}
          {...focus}
          onChangeText={onChange}
          style={[
            styles.box,
            multiline && styles.tall,
            icon && styles.afterIcon,
            (secureTextEntry || canClear) && styles.beforeButton,
            error && styles.invalid,
          ]}
          {...rest}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon glyph={icon} size={18} tone="muted" />
          </View>
        )}
        {canClear && (
          <View style={styles.button}>
            <RoundButton kind="quiet" icon={X} label={t('search.clear')} onPress={() => onChange('')} />
          </View>
        )}
        {secureTextEntry && (
          <View style={styles.button}>
            <RoundButton
              kind="quiet"
              icon={isRevealed ? EyeOff : Eye}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
    </Labelled>
  );
}

export const useFieldStyles = themedStyles(({ colors }) => ({
  box: {
    minHeight: 50,
    paddingHorizontal: 14,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.fieldLine,
    backgroundColor: colors.card,
    color: colors.text,
    fontSize: 16,
    outlineColor: colors.action,
  },
  tall: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
  afterIcon: { paddingLeft: 42 },
  beforeButton: { paddingRight: TARGET },
  button: { position: 'absolute', right: 2, top: 0, bottom: 0, justifyContent: 'center' },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  icon: {
    position: 'absolute',
    left: space.md - 2,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
