import { useEffect, useState } from 'react';
import { Button, Notice } from '../components';
import { useTranslation } from '../i18n';
import { space } from '../theme';

const workers = navigator.serviceWorker;

/** The worker answers with the page of the newest build that it holds, and a script's name changes with its content. */
async function holdsNewerBuild() {
  if (!workers.controller) return false;
  const page = await (await fetch('/index.html')).text();
  return [...document.querySelectorAll('script[defer]')].some((script) => !page.includes(script.getAttribute('src')));
}

/** The app never reloads by itself, which could cut into typing. Without a tap, the next start is the newer version. */
export function NewerVersion() {
  const { t } = useTranslation();
  const [isReady, setReady] = useState(false);

  useEffect(() => {
    if (!workers) return undefined;
    const check = () => holdsNewerBuild().then(setReady, console.warn);
    check();
    workers.addEventListener('controllerchange', check);
    return () => workers.removeEventListener('controllerchange', check);
  }, []);

  return (
    <Notice tone="action" message={isReady && t('webApp.newer.message')} style={{ marginBottom: space.sm }}>
      <Button small kind="card" title={t('webApp.newer.action')} onPress={() => window.location.reload()} />
    </Notice>
  );
}
