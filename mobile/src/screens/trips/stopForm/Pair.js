import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components';
import { space } from '../../../theme';

/** Two fields side by side, or one above the other on a narrow screen. */
export const Pair = ({ children }) => (
  <Row wrap style={styles.pair}>
    {Children.map(children, (field) => field && <View style={styles.half}>{field}</View>)}
  </Row>
);

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start', rowGap: space.md },
  // Room for a twelve-hour time and its Clear button.
  half: { flexGrow: 1, flexBasis: 170 },
});
