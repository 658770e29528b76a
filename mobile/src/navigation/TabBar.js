import { View } from 'react-native';
import { useUnreadAlertCount } from '../api/alerts';
import { Icon, Text, Touchable } from '../components';
import { useTranslation } from '../i18n';
import { radius, space, themedStyles } from '../theme';
import { Bell, Compass, Luggage, UserRound } from '../theme/icons';

export const TAB_ICONS = { Trips: Luggage, Explore: Compass, Alerts: Bell, Profile: UserRound };

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unread = useUnreadAlertCount();
  return (
    <View style={[styles.anchor, { bottom: Math.max(insets.bottom, 12) }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const selected = index === state.index;
          const count = name === 'Alerts' ? unread : 0;
          const [title, tone] = [t(`common.tabs.${name}`), selected ? 'action' : 'muted'];
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={selected}
              label={count > 0 ? t('common.unread', { name: title, count }) : title}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon glyph={TAB_ICONS[name]} size={22} tone={tone} />
              <Text variant="label" tone={tone} maxFontSizeMultiplier={1.3} style={styles.title}>
                {title}
              </Text>
              {count > 0 && (
                <View style={styles.count}>
                  <Text variant="label" tone="onBrown" allowFontScaling={false} style={styles.title}>
                    {count > 99 ? '99+' : count}
                  </Text>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  anchor: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: 440,
    flexDirection: 'row',
    padding: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  selected: { backgroundColor: colors.actionTint },
  title: { fontSize: 11 },
  count: {
    position: 'absolute',
    top: 1,
    left: '54%',
    minWidth: 18,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brown,
  },
}));
