import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import { radius, useTheme } from '../../theme';
import { CircleAlert, Info, ShieldAlert } from '../../theme/icons';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';

/** A tinted message, or nothing without one. `tone` is action, brown, warning or danger; `children` are its buttons. */
export function Notice({
  message,
  title,
  tone = 'brown',
  icon = tone === 'danger' ? CircleAlert : Info,
  children,
  style,
}) {
  const { colors } = useTheme();
  if (!message) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}
    >
      <Icon glyph={icon} size={18} tone={tone} />
      <Stack grow gap="xs">
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text variant="meta" tone="text">
          {message}
        </Text>
        {children}
      </Stack>
    </Row>
  );
}

export const SafetyNotice = memo(function SafetyNotice() {
  const { t } = useTranslation();
  return <Notice icon={ShieldAlert} message={t('common.gluten.notice')} />;
});

const styles = StyleSheet.create({ notice: { alignItems: 'flex-start', padding: 12, borderRadius: radius.field } });
