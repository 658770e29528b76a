import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { space, useTheme } from '../../theme';
import { IconTile } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line of a menu or list. `end` sits beside the pressable part, so it may be a control of its own. */
export function ListRow({ icon, start, title, detail, destructive, end, onPress, label, disabled, children }) {
  const Body = onPress ? Touchable : View;
  return (
    <Row>
      <Body style={styles.body} {...(onPress && { onPress, label, disabled })}>
        {start ?? (icon && <IconTile icon={icon} tone={destructive ? 'danger' : 'action'} />)}
        <Stack grow style={styles.text}>
          <Text variant="strong" tone={destructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {detail ? <Text variant="meta">{detail}</Text> : null}
          {children}
        </Stack>
      </Body>
      {end}
    </Row>
  );
}

/** A switch is smaller than a thumb, so a tap anywhere on its row works it too. */
export function SwitchRow({ value, onChange, disabled, ...row }) {
  const { colors } = useTheme();
  const look = {
    trackColor: { true: colors.action, false: colors.fieldLine },
    thumbColor: '#FFFFFF',
    activeThumbColor: '#FFFFFF',
  };
  return (
    <Row>
      <Pressable accessible={false} tabIndex={-1} onPress={() => disabled || onChange(!value)} style={styles.grow}>
        <ListRow {...row} />
      </Pressable>
      <Switch aria-label={row.title} value={value} onValueChange={onChange} disabled={disabled} {...look} />
    </Row>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.xs },
  grow: { flex: 1 },
  text: { gap: 2 },
});
