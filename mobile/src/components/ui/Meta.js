import { memo } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { MAX_TEXT_SCALE, TYPE } from '../../theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICON_SIZE = 14;
const firstLineHeight = TYPE.meta.lineHeight * Math.min(PixelRatio.getFontScale(), MAX_TEXT_SCALE);
const ICON_STYLE = { marginTop: (firstLineHeight - ICON_SIZE) / 2, flexShrink: 0 };

/** A muted detail after a small icon. */
export const Meta = memo(function Meta({ icon, tone = 'muted', lines, children, style }) {
  return (
    <Row style={[styles.row, style]}>
      <Icon glyph={icon} size={ICON_SIZE} tone={tone} style={ICON_STYLE} />
      <Text variant="meta" tone={tone} numberOfLines={lines} style={styles.text}>
        {children}
      </Text>
    </Row>
  );
});

const styles = StyleSheet.create({
  row: { gap: 6, alignItems: 'flex-start', flexShrink: 1 },
  text: { flexShrink: 1 },
});
