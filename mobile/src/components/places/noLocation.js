import { Linking } from 'react-native';
import { i18n } from '../../i18n';
import { toast } from '../ui/Toast';

// A browser has no settings page to open.
const settingsAction = () =>
  Linking.openSettings && { title: i18n.t('common.openSettings'), onPress: () => Linking.openSettings() };

export const sayNoLocation = (message = i18n.t('eatNow.noPosition')) => toast(message, settingsAction());
