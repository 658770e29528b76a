import { Component } from 'react';
import { View } from 'react-native';
import { i18n } from '../../i18n';
import { CircleAlert } from '../../theme/icons';
import { Button } from './Button';
import { Placeholder } from './Placeholder';

export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    const action = { title: i18n.t('common.retry'), onPress: () => this.setState({ crashed: false }) };
    const { onLeave } = this.props;
    return (
      <View style={{ flex: 1, justifyContent: 'center' }}>
        <Placeholder
          icon={CircleAlert}
          tone="danger"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={action}
        />
        {onLeave && <Button kind="quiet" title={i18n.t('common.back')} onPress={onLeave} />}
      </View>
    );
  }
}
