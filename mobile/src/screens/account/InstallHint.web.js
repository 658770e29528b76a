import { Notice } from '../../components';
import { useTranslation } from '../../i18n';
import { Smartphone } from '../../theme/icons';

function phoneKind() {
  if (/Android/.test(navigator.userAgent)) return 'android';
  return /iPhone|iPad/.test(navigator.userAgent) ? 'iphone' : undefined;
}

export function InstallHint() {
  const { t } = useTranslation();
  const phone = phoneKind();
  // Over plain HTTP a browser keeps none of the app's files, so the hint would promise too much.
  if (!phone || !window.isSecureContext || window.matchMedia('(display-mode: standalone)').matches) return null;
  return (
    <Notice tone="action" icon={Smartphone} title={t('webApp.install.title')} message={t(`webApp.install.${phone}`)} />
  );
}
