import { useState } from 'react';
import { ActivityIndicator, Keyboard, Linking, StyleSheet, View } from 'react-native';
import { CityField, RoundButton, Row, Stack, toast } from '../../components';
import { i18n, useTranslation } from '../../i18n';
import { TARGET, useTheme } from '../../theme';
import { LocateFixed } from '../../theme/icons';
import { areaOfCity } from './useSearchArea';

// A browser has no settings page to open.
const settingsAction = () =>
  Linking.openSettings && { title: i18n.t('common.openSettings'), onPress: () => Linking.openSettings() };

/** `children` are further buttons. They make way for the suggestions while a city is typed. */
export function AreaSearch({ onArea, onLocate, isBusy, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');

  function pick(city) {
    Keyboard.dismiss();
    setText('');
    onArea(areaOfCity(city));
  }

  async function locate() {
    if (!(await onLocate())) toast(t('explore.noLocation'), settingsAction());
  }

  return (
    <Row style={styles.row}>
      <Stack grow>
        <CityField hideLabel label={t('explore.searchCity')} value={text} onChange={setText} onPick={pick} />
      </Stack>
      {!text && (
        <Row style={styles.buttons}>
          <View style={styles.locate}>
            {isBusy ? (
              <ActivityIndicator color={colors.action} aria-label={t('common.loading')} />
            ) : (
              <RoundButton icon={LocateFixed} label={t('explore.useLocation')} onPress={locate} />
            )}
          </View>
          {children}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  buttons: { minHeight: 50 },
  locate: { width: TARGET },
});
