import { StyleSheet } from 'react-native';
import { Icon, Text, toastError, Touchable } from '../../../components';
import { useTranslation } from '../../../i18n';
import { useUser } from '../../../store/session';
import { tripActions } from '../../../sync';
import { TARGET, useTheme } from '../../../theme';
import { Heart } from '../../../theme/icons';

/** The user's own heart, with how many the idea has in all. */
export function HeartButton({ tripId, idea: { id, title, hearts } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOwn = hearts.includes(useUser()?.id);
  const tone = isOwn ? 'danger' : 'muted';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOwn}
      label={t('ideas.heart', { title, count: hearts.length })}
      onPress={() => tripActions.heartIdea(tripId, id, !isOwn).catch(toastError)}
      style={styles.target}
    >
      <Icon glyph={Heart} tone={tone} fill={isOwn ? colors.danger : 'none'} />
      {hearts.length > 0 && (
        <Text variant="label" tone={tone}>
          {hearts.length}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TARGET,
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
