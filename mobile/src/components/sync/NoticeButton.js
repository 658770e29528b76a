import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from '../../i18n';
import { Button } from '../ui/Button';
import { toast, toastError } from '../ui/Toast';

/** A small button whose failure is shown. */
export const NoticeButton = ({ onPress, ...button }) => (
  <Button small kind="card" onPress={() => onPress().catch(toastError)} {...button} />
);

export function CopyButton({ text, ...button }) {
  const { t } = useTranslation();
  async function copy() {
    if (await setStringAsync(text)) toast(t('members.sync.copied'));
  }
  return <NoticeButton title={t('members.sync.copy')} onPress={copy} {...button} />;
}
