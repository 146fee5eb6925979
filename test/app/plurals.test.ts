import { createInstance } from 'i18next';
import { afterEach, expect, test, vi } from 'vitest';

import { activateLanguage, i18n } from '../../locales/i18n';

afterEach(async () => {
  vi.unstubAllGlobals();
  await activateLanguage('en');
});

test.each([
  ['en', ['Not enough for a ride', 'About 1 ride', 'About 2 rides']],
  ['es', ['No llega para un viaje', 'Para 1 viaje', 'Unos 2 viajes']],
] as const)(
  'plurals in %s need no Intl.PluralRules, which Hermes lacks',
  async (language, expected) => {
    await activateLanguage(language);
    vi.stubGlobal('Intl', {});
    // A new instance, because `i18n` may have cached the rules of Node.
    const t = await createInstance().init({
      ...i18n.options,
      lng: language,
      resources: i18n.store.data,
    });

    expect([0, 1, 2].map((count) => t('cards.rides', { count }))).toEqual(expected);
  },
);
