import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { PALETTES, radius, space } from '../../theme';

// Scanners need dark on light, whatever the theme.
const { card: PAPER, text: INK } = PALETTES.light;

export const LinkCode = ({ url, label }) => (
  <View role="img" aria-label={label} style={styles.paper}>
    <QRCode value={url} size={148} color={INK} backgroundColor={PAPER} />
  </View>
);

const styles = StyleSheet.create({
  paper: { alignSelf: 'center', padding: space.md, borderRadius: radius.field, backgroundColor: PAPER },
});
