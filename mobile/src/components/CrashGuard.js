import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { Placeholder } from './Placeholder';

export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    const action = { title: t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    return (
      <View style={{ flex: 1, justifyContent: 'center' }}>
        <Placeholder
          icon={CircleAlert}
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={action}
        />
      </View>
    );
  }
}
