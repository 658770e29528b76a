import { View } from 'react-native';

/** Shows its children, and points `ref` at what to capture. A phone's screen is fine enough to capture as it is. */
export const ForExport = ({ ref, children }) => (
  <View ref={ref} collapsable={false}>
    {children}
  </View>
);
