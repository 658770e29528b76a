import { getLocales } from 'expo-localization';
import { i18n } from '../src/i18n';
import { shortDay } from '../src/i18n/format';
import { chooseLanguage, loadLanguage } from '../src/i18n/language';
import { translateRefusal } from '../src/i18n/refusals';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2 }],
}));

test('the app takes the first of the device’s languages that it has, until the user chooses one', async () => {
  getLocales.mockReturnValue([{ languageCode: 'ca' }, { languageCode: 'es' }]);
  await loadLanguage();
  expect(i18n.t('language.title')).toBe('Idioma');
  expect(i18n.hasResourceBundle('de', 'translation')).toBe(false);

  await chooseLanguage('de');
  await loadLanguage();
  expect(shortDay('2030-06-01')).toBe('Sa., 1. Juni');
});

test('a refusal is translated by its phrase, or else by its code', async () => {
  await chooseLanguage('it');
  const refusals = { mostSaved: 'Al massimo {{max}}.', codes: { invalid_input: 'Non valido.' } };
  i18n.addResourceBundle('it', 'translation', { refusals }, true, true);
  const fields = { placeId: 'At most 500.', note: 'note must be text.' };
  const phrase = { key: 'mostSaved', values: { max: 500 } };
  const body = { code: 'invalid_input', message: fields.placeId, phrase, data: { fields } };
  expect(translateRefusal(body)).toMatchObject({
    message: 'Al massimo 500.',
    data: { fields: { placeId: 'Al massimo 500.', note: 'Non valido.' } },
  });

  await chooseLanguage('en');
  expect(translateRefusal(body)).toEqual(body);
});
