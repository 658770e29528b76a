import { Linking, StyleSheet, View } from 'react-native';
import { Card, ListRow, toast } from '..';
import { i18n, useTranslation } from '../../i18n';
import { MapView } from '../../map/MapView';
import { dial, openInMapsApp } from '../../services/otherApps';
import { radius } from '../../theme';
import { Clock, Globe, Navigation, Phone } from '../../theme/icons';

const orSayWhyNot = (opening) => opening.catch(() => toast(i18n.t('explore.place.cannotOpen')));

const siteName = (link) => link.replace(/^https?:\/\/(www\.)?/i, '').split(/[/?#]/)[0];

/** Where a place is and how to reach it. Fields that it lacks are left out. */
export function VenueCard({ place }) {
  const { t } = useTranslation();
  const { id, name, type, lat, lng, address, phone, website, openingHours } = place;
  return (
    <Card>
      <View style={styles.map}>
        <MapView
          pins={[{ id, lat, lng, type, title: name }]}
          fitKey={id}
          accessibilityLabel={t('explore.place.mapLabel', { name })}
        />
      </View>
      <ListRow
        icon={Navigation}
        title={t('explore.place.directions')}
        detail={address || `${lat.toFixed(5)}, ${lng.toFixed(5)}`}
        onPress={() => orSayWhyNot(openInMapsApp(place, name))}
      />
      {phone ? (
        <ListRow icon={Phone} title={t('explore.place.call')} detail={phone} onPress={() => orSayWhyNot(dial(phone))} />
      ) : null}
      {website ? (
        <ListRow
          icon={Globe}
          title={t('explore.place.website')}
          detail={siteName(website)}
          onPress={() => orSayWhyNot(Linking.openURL(website))}
        />
      ) : null}
      {openingHours ? (
        <ListRow icon={Clock} title={t('explore.place.hours')} detail={openingHours.replace(/\s*;\s*/g, '\n').trim()} />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 180, borderRadius: radius.field, overflow: 'hidden' },
});
