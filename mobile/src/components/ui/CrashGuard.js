import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Button } from './Button';
import { Placeholder } from './Placeholder';

export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch() {
    this.props.onCrash?.();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const action = { title: t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    const { onLeave } = this.props;
    return (
      <View style={{ flex: 1, justifyContent: 'center' }}>
        <Placeholder
          icon={CircleAlert}
          tone="danger"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={action}
        />
        {onLeave && <Button kind="quiet" title={t('common.back')} onPress={onLeave} />}
      </View>
    );
  }
}
