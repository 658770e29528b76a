import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasLocation } from '../../../../domain/geo/points.js';
import { Button, Card, CityField, RoundButton, Row, Text, toast } from '../../components';
import { useTranslation } from '../../i18n';
import { MapView } from '../../map/MapView';
import { currentPosition } from '../../services/location';
import { radius } from '../../theme';
import { LocateFixed, Minus, Plus } from '../../theme/icons';

const RADII_KM = [1, 2, 3, 5, 10, 15, 20, 30, 40, 50];

export function HomeArea({ user, onChange }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const home = { lat: user.homeLat, lng: user.homeLng };
  const radiusKm = user.homeRadiusKm;
  const [smaller, larger] = [RADII_KM.findLast((km) => km < radiusKm), RADII_KM.find((km) => km > radiusKm)];

  function moveTo({ lat, lng }) {
    setText('');
    onChange({ homeLat: lat, homeLng: lng });
  }

  // A stray tap must not cost the home, which also decides what publishing masks.
  function moveWithUndo(point, message) {
    moveTo(point);
    toast(t(message), { title: t('common.undo'), onPress: () => moveTo(home) });
  }

  async function locate() {
    const position = await currentPosition({ ask: true });
    if (position) moveTo(position);
    else toast(t('alerts.settings.noLocation'));
  }

  return (
    <Card>
      <Text variant="kicker">{t('alerts.settings.home')}</Text>
      <Text variant="meta">{t(hasLocation(home) ? 'alerts.settings.homeSet' : 'alerts.settings.homeUnset')}</Text>
      {hasLocation(home) && (
        <>
          <View style={styles.map}>
            <MapView
              circle={{ ...home, radiusM: radiusKm * 1000 }}
              fitKey={`${home.lat} ${home.lng} ${radiusKm}`}
              onMapPress={(point) => moveWithUndo(point, 'alerts.settings.homeMoved')}
              accessibilityLabel={t('alerts.settings.homeMap')}
            />
          </View>
          <Row>
            <RoundButton
              icon={Minus}
              kind="soft"
              label={t('alerts.settings.smaller')}
              disabled={!smaller}
              onPress={() => onChange({ homeRadiusKm: smaller })}
            />
            <Text variant="strong" center aria-live="polite" style={styles.grow}>
              {t('alerts.settings.within', { km: radiusKm })}
            </Text>
            <RoundButton
              icon={Plus}
              kind="soft"
              label={t('alerts.settings.larger')}
              disabled={!larger}
              onPress={() => onChange({ homeRadiusKm: larger })}
            />
          </Row>
        </>
      )}
      <CityField hideLabel label={t('alerts.settings.findTown')} value={text} onChange={setText} onPick={moveTo} />
      <Row wrap>
        <Button
          small
          kind="soft"
          icon={LocateFixed}
          title={t('alerts.settings.useLocation')}
          onPress={locate}
          style={styles.grow}
        />
        {hasLocation(home) && (
          <Button
            small
            kind="quiet"
            title={t('alerts.settings.removeHome')}
            onPress={() => moveWithUndo({ lat: null, lng: null }, 'alerts.settings.homeRemoved')}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radius.tile, overflow: 'hidden' },
  grow: { flexGrow: 1 },
});
