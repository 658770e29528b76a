import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirm } from '../components/ui/Dialog';
import { useTranslation } from '../i18n';

/** Asks before leaving a screen with unsaved text. Pass `form.dirty && !form.busy`, so that saving can leave. */
export function useDiscardGuard(unsaved) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  usePreventRemove(unsaved, async ({ data }) => {
    const discard = await confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });
}
