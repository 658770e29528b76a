import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A muted detail after a small icon. */
export const Meta = ({ icon, tone = 'muted', lines, children, style }) => (
  <Row style={[styles.row, style]}>
    <Icon glyph={icon} size={14} tone={tone} style={ICON_STYLE} />
    <Text variant="meta" tone={tone} numberOfLines={lines} style={styles.text}>
      {children}
    </Text>
  </Row>
);

const ICON_STYLE = { marginTop: 2, flexShrink: 0 };

const styles = StyleSheet.create({
  row: { gap: 6, alignItems: 'flex-start', flexShrink: 1 },
  text: { flexShrink: 1 },
});
