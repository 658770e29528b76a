import { Linking } from 'react-native';

// "+44 (0)20 …" writes the national prefix that an international call must leave out.
export const dial = (phone) => Linking.openURL(`tel:${phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[^\d+]/g, '')}`);
