import { useState } from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';
import { CityField, RoundButton, Row, Stack } from '../../components';
import { sayNoLocation } from '../../components/places/noLocation';
import { useTranslation } from '../../i18n';
import { TARGET, useTheme } from '../../theme';
import { LocateFixed } from '../../theme/icons';
import { FoodSuggestions, kindNamed } from './FoodSuggestions';
import { areaOfCity } from './useSearchArea';

const MOST_TYPED = 100;

/**
 * One field finds a city, and once there is an area, `onWords` searches it by name or kind of food.
 * `children` are further buttons. They make way for the suggestions while something is typed.
 */
export function AreaSearch({ onArea, onWords, onLocate, isBusy, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [text, setText] = useState('');

  const words = onWords && text.trim();

  const thenClear = (action) => (choice) => {
    Keyboard.dismiss();
    setText('');
    action(choice);
  };
  const pick = thenClear((city) => onArea(areaOfCity(city)));
  const search = thenClear(onWords);

  function submit(city) {
    const kind = words && kindNamed(words);
    if (city && !kind) pick(city);
    else if (words) search(kind ?? words);
  }

  async function locate() {
    if (!(await onLocate())) sayNoLocation(t('explore.noLocation'));
  }

  return (
    <Row style={styles.row}>
      <Stack grow>
        <CityField
          hideLabel
          label={t('eatNow.search.label')}
          placeholder={t('eatNow.search.placeholder')}
          maxLength={MOST_TYPED}
          enterKeyHint="search"
          value={text}
          onChange={setText}
          onPick={pick}
          onSubmit={submit}
        >
          {words ? <FoodSuggestions text={words} onSearch={search} /> : null}
        </CityField>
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
