import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n';
import { TARGET } from '../../theme';
import { X } from '../../theme/icons';
import { RoundButton } from './Button';
import { MomentInput } from './MomentInput';
import { Labelled } from './TextField';

function MomentField({ hint, clearable, style, ...input }) {
  const { t } = useTranslation();
  const canClear = clearable && Boolean(input.value);
  return (
    <Labelled label={input.label} error={input.error} hint={hint} style={style}>
      <View style={styles.field}>
        <MomentInput {...input} style={[styles.input, canClear && styles.beforeClear]} />
        {canClear && (
          <RoundButton
            icon={X}
            kind="quiet"
            label={t('common.clear', { what: input.label })}
            onPress={() => input.onChange(null)}
            style={styles.clear}
          />
        )}
      </View>
    </Labelled>
  );
}

/** `value` is YYYY-MM-DD or null. */
export const DateField = (props) => <MomentField mode="date" {...props} />;

/** `value` is HH:mm or null. */
export const TimeField = (props) => <MomentField mode="time" {...props} />;

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingLeft: 12, paddingRight: 8 },
  beforeClear: { paddingRight: TARGET - 4 },
  clear: { position: 'absolute', right: 0 },
});
