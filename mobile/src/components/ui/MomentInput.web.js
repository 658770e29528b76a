import { unstable_createElement as createElement } from 'react-native-web';
import { useTheme } from '../../theme';
import { useFieldStyles } from './TextField';

export function MomentInput({ mode, label, value, onChange, error, style }) {
  const styles = useFieldStyles();
  const { name } = useTheme();
  return createElement('input', {
    type: mode,
    'aria-label': label,
    'aria-invalid': Boolean(error),
    value: value ?? '',
    max: mode === 'date' ? '2199-12-31' : undefined,
    onChange: (event) => onChange(event.target.value || null),
    style: [
      styles.box,
      error && styles.invalid,
      {
        borderStyle: 'solid',
        boxSizing: 'border-box',
        width: '100%',
        minWidth: 0,
        fontFamily: 'System',
        colorScheme: name,
      },
      style,
    ],
  });
}
