import { Image, StyleSheet, Text, View } from 'react-native';
import { clip, codePointCount } from '../../../../../domain/text.js';
import { useTranslation } from '../../../i18n';
import { routeText } from '../../../i18n/format';
import { PALETTES, radius, space, TYPE } from '../../../theme';

export const POSTER_MARGIN = space.md;
const KEY_LENGTH = 32;

// A poster is a picture, so it follows neither the theme nor the text size.
const INKS = PALETTES.light;
const Words = (props) => <Text allowFontScaling={false} {...props} />;

// Cut here, since the capture on the web draws no ellipsis of its own.
const shortened = (title) => (codePointCount(title) > KEY_LENGTH ? `${clip(title, KEY_LENGTH - 1).trimEnd()}…` : title);

const Key = ({ numbered, rest }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.key}>
      {numbered.map(({ id, title }, i) => (
        <View key={id} style={styles.entry}>
          <Words style={[styles.keyText, styles.number]}>{i + 1}</Words>
          <Words style={[styles.keyText, styles.name]}>{shortened(title)}</Words>
        </View>
      ))}
      {rest.length > 0 && (
        <Words style={[styles.keyText, styles.more]}>{t('media.poster.more', { count: rest.length })}</Words>
      )}
    </View>
  );
};

export const Poster = ({ title, cities, dates, stopCount, width, map, pins, photoUris }) => {
  const { t } = useTranslation();
  return (
    <View role="img" aria-label={t('media.poster.preview', { title })} style={[styles.poster, { width }]}>
      <View>
        <Words style={[TYPE.kicker, styles.tinted]}>{routeText(cities)}</Words>
        <Words style={[TYPE.title, styles.white]}>{title}</Words>
        <Words style={[TYPE.strong, styles.tinted]}>{`${dates} · ${t('trips.stopCount', { count: stopCount })}`}</Words>
      </View>
      {map && (
        <View style={styles.rounded}>
          {map}
          {pins.numbered.length > 0 && <Key {...pins} />}
        </View>
      )}
      {photoUris.length > 0 && (
        <View style={styles.photos}>
          {photoUris.map((uri) => (
            <View key={uri} style={[styles.rounded, styles.photo, { aspectRatio: 2 / Math.min(2, photoUris.length) }]}>
              <Image source={{ uri }} style={styles.fine} />
            </View>
          ))}
        </View>
      )}
      <Words style={[styles.small, styles.tinted]}>{t('common.appName')}</Words>
    </View>
  );
};

const styles = StyleSheet.create({
  poster: { padding: POSTER_MARGIN, paddingTop: space.lg, gap: 12, backgroundColor: INKS.action },
  white: { color: INKS.onAction },
  tinted: { color: INKS.actionTint },
  small: { fontSize: 9, textAlign: 'center' },
  rounded: { borderRadius: radius.tile, overflow: 'hidden' },
  photos: { flexDirection: 'row', gap: 6 },
  photo: { flex: 1 },
  // The capture on the web samples an image at its laid-out size, so it is laid out large and shrunk.
  fine: {
    position: 'absolute',
    width: '400%',
    height: '400%',
    transform: [{ scale: 0.25 }],
    transformOrigin: 'top left',
  },
  key: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 3, padding: 10, backgroundColor: INKS.card },
  entry: { width: '50%', flexDirection: 'row', gap: 5 },
  keyText: { fontSize: 10.5, lineHeight: 14, color: INKS.text },
  number: { width: 14, textAlign: 'right', fontWeight: '800', color: INKS.brown },
  name: { flex: 1, fontWeight: '600' },
  more: { paddingLeft: 19, color: INKS.muted },
});
