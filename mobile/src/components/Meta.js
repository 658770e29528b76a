import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** A muted detail after a small icon. */
export const Meta = ({ icon, tone = 'muted', lines, children, style }) => (
  <Row style={[{ gap: 6, alignItems: 'flex-start', flexShrink: 1 }, style]}>
    <Icon glyph={icon} size={14} tone={tone} style={{ marginTop: 2, flexShrink: 0 }} />
    <Text variant="meta" tone={tone} numberOfLines={lines} style={{ flexShrink: 1 }}>
      {children}
    </Text>
  </Row>
);
