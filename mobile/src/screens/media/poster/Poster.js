import { Image, StyleSheet, Text, View } from 'react-native';
import { t } from '../../../i18n';
import { dateRangeText } from '../../../i18n/format';
import { PALETTES, radius, space, TYPE } from '../../../theme';

export const POSTER_MARGIN = space.md;

// A poster is a picture, so it follows neither the theme nor the text size.
const INKS = PALETTES.light;
const Words = (props) => <Text allowFontScaling={false} {...props} />;

export const Poster = ({ ref, trip, width, map, photoUris }) => (
  <View
    ref={ref}
    collapsable={false}
    role="img"
    aria-label={t('media.poster.preview', { title: trip.title })}
    style={[styles.poster, { width }]}
  >
    <View>
      <Words style={[TYPE.kicker, styles.tinted]}>{trip.destinationCity}</Words>
      <Words style={[TYPE.title, styles.white]}>{trip.title}</Words>
      <Words
        style={[TYPE.strong, styles.tinted]}
      >{`${dateRangeText(trip)} · ${t('trips.stopCount', { count: trip.stops.length })}`}</Words>
    </View>
    {map && <View style={styles.rounded}>{map}</View>}
    {photoUris.length > 0 && (
      <View style={styles.photos}>
        {photoUris.map((uri) => (
          <Image
            key={uri}
            source={{ uri }}
            style={[styles.rounded, styles.photo, { aspectRatio: 2 / Math.min(2, photoUris.length) }]}
          />
        ))}
      </View>
    )}
    <Words style={[styles.small, styles.tinted]}>
      {[t('common.appName'), map && t('media.poster.credit')].filter(Boolean).join(' · ')}
    </Words>
  </View>
);

const styles = StyleSheet.create({
  poster: { padding: POSTER_MARGIN, paddingTop: space.lg, gap: 12, backgroundColor: INKS.action },
  white: { color: INKS.onAction },
  tinted: { color: INKS.actionTint },
  small: { fontSize: 9, textAlign: 'center' },
  rounded: { borderRadius: radius.tile, overflow: 'hidden' },
  photos: { flexDirection: 'row', gap: 6 },
  photo: { flex: 1 },
});
