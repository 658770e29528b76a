import { useState } from 'react';
import { LANGUAGES } from '../../../../domain/i18n/languages.js';
import { Button, PillChoice, Text, toastError } from '..';
import { useTranslation } from '../../i18n';
import { chooseLanguage, useLanguageChoice } from '../../i18n/language';
import { Languages } from '../../theme/icons';

const OPTIONS = Object.entries(LANGUAGES).map(([value, { name }]) => ({ value, title: name }));

export function LanguageChoice() {
  const { t } = useTranslation();
  const { choice } = useLanguageChoice();
  return (
    <>
      <Text variant="strong">{t('language.title')}</Text>
      <PillChoice
        wrap
        label={t('language.title')}
        options={[{ value: 'system', title: t('language.system') }, ...OPTIONS]}
        value={choice}
        onChange={(value) => chooseLanguage(value).catch(toastError)}
      />
      <Text variant="meta">{t('language.machineTranslated')}</Text>
    </>
  );
}

/** The language in use, which opens into the choice. */
export function LanguageButton() {
  const { i18n } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  if (isOpen) return <LanguageChoice />;
  const { name } = LANGUAGES[i18n.resolvedLanguage];
  return <Button small kind="quiet" icon={Languages} title={name} onPress={() => setOpen(true)} />;
}
