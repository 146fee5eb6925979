import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGES, type Language } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { getLanguage } from '../../locales/i18n';
import { changeAccountLanguage } from '../../stores/accountStore';
import { Banner } from '../ui/Banner';
import { Dialog } from '../ui/Dialog';
import { Panel } from '../ui/Panel';
import { RadioRow } from '../ui/RadioRow';
import { Text } from '../ui/Text';

/** Each in its own language, so that a rider who can't read the current one finds theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español' };

export function LanguageDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const change = useAction(async (language: Language) => {
    await changeAccountLanguage(language);
    onClose();
  });

  return (
    <Dialog visible title={t('account.language.title')} onClose={onClose}>
      <Text variant="bodySmall" color="secondary">
        {t('account.language.hint')}
      </Text>
      <Panel variant="ruled" role="radiogroup" aria-label={t('account.language.title')}>
        {LANGUAGES.map((language) => (
          <RadioRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            selected={language === getLanguage()}
            disabled={change.isBusy}
            onPress={() => change.run(language)}
          />
        ))}
      </Panel>
      {change.errorMessage && <Banner kind="error" message={change.errorMessage} />}
    </Dialog>
  );
}
