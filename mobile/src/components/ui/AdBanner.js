import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../i18n';
import { useIsPlus } from '../../store/session';
import { radius, space, TARGET, themedStyles } from '../../theme';
import { ChevronRight } from '../../theme/icons';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Stack } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The one house banner, for free users. No ad network is involved, so nothing about the user leaves the app. */
export function AdBanner({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  if (useIsPlus()) return null;
  return (
    <Touchable
      label={t('media.ad.label')}
      onPress={() => navigation.navigate('Paywall')}
      style={[styles.banner, style]}
    >
      <Badge title={t('media.ad.mark')} style={styles.mark} />
      <Stack grow gap="none">
        <Text variant="label">{t('media.ad.title')}</Text>
        <Text variant="meta">{t('media.ad.message')}</Text>
      </Stack>
      <Icon glyph={ChevronRight} tone="brown" />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  banner: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: space.sm,
    borderRadius: radius.field,
    backgroundColor: colors.brownTint,
  },
  mark: { alignSelf: 'center' },
}));
