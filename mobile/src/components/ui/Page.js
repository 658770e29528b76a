import { useNavigation } from '@react-navigation/native';
import { createContext, memo, useContext } from 'react';
import { KeyboardAvoidingView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { leaveScreen } from '../../navigation/actions';
import { COLUMN_WIDTH, NARROW_BELOW, space, TAB_BAR_CLEARANCE, themedStyles } from '../../theme';
import { ChevronLeft } from '../../theme/icons';
import { RoundButton } from './Button';
import { FormScroller } from './FormScroller';
import { Row, Stack } from './Layout';
import { Loaded } from './Placeholder';
import { Text } from './Text';

/** The padding that keeps a list's last row clear of the home bar and, on a tab, the floating bar. */
export const useBottomClearance = ({ tab } = {}) => useSafeAreaInsets().bottom + (tab ? TAB_BAR_CLEARANCE : space.lg);

/** A notice about whatever surrounds a screen, such as its trip. The screen's Page shows it under the heading. */
export const PageNotice = createContext(null);

// The heading never scrolls away, so large text must leave room for the screen below it.
const HEADING_TEXT = { numberOfLines: 2, maxFontSizeMultiplier: 1.4 };

const Heading = memo(function Heading({ title, kicker, actions, tab, wide }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useWindowDimensions().width < NARROW_BELOW;
  return (
    <Row style={[styles.header, tab && styles.tabHeader, !wide && styles.column]}>
      {!tab && (
        <RoundButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={() => leaveScreen(navigation)}
          style={styles.back}
        />
      )}
      <Stack grow gap="none" testID="page-heading">
        {kicker ? (
          <Text variant="kicker" {...HEADING_TEXT}>
            {kicker}
          </Text>
        ) : null}
        {title ? (
          <Text variant="title" {...HEADING_TEXT} style={!tab && (isNarrow ? styles.narrowTitle : styles.compactTitle)}>
            {title}
          </Text>
        ) : null}
      </Stack>
      {actions}
    </Row>
  );
});

/**
 * A screen. `tab` gives the large title and no Back button. With `scroll={false}` the children fill
 * the screen and bring their own padding. `footer` stays above the keyboard. `wide` lifts the column's limit.
 */
export function Page({ title, kicker, actions, tab, scroll = true, wide, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const clearance = useBottomClearance({ tab });
  const column = !wide && styles.column;
  const notice = useContext(PageNotice);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[styles.page, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}
    >
      <Heading title={title} kicker={kicker} actions={actions} tab={tab} wide={wide} />
      {notice ? <View style={[styles.notice, column]}>{notice}</View> : null}
      {scroll ? (
        <FormScroller
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, column, { paddingBottom: footer ? space.md : clearance }]}
        >
          {children}
        </FormScroller>
      ) : (
        <View style={[styles.fill, column]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.foot, { paddingBottom: Math.max(insets.bottom, 12) }]}>
          <Stack gap="sm" style={[styles.footer, column]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

/** Stands in for a screen until its query has data, with the loading or failure state. */
export const LoadingPage = ({ title, query }) => (
  <Page title={title}>
    <Loaded query={query} />
  </Page>
);

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: { paddingHorizontal: space.md, paddingVertical: 12 },
  tabHeader: { paddingTop: space.lg },
  back: { marginRight: space.xs },
  compactTitle: { fontSize: 21, lineHeight: 26 },
  narrowTitle: { fontSize: 18, lineHeight: 22 },
  content: { paddingHorizontal: space.md, paddingTop: space.xs, gap: space.md },
  notice: { paddingHorizontal: space.md, paddingBottom: space.sm },
  fill: { flex: 1 },
  foot: { borderTopWidth: 1, borderColor: colors.line },
  footer: { paddingHorizontal: space.md, paddingTop: 12 },
}));
