import i18next from 'i18next';
import { fieldErrors } from '../../domain/messages.js';
import { newTrip } from '../../domain/schemas/trips.js';
import '../src/i18n';

const errorsOf = (input) => fieldErrors(newTrip.safeParse(input).error);
const trip = { title: '', destinationCity: 'Rome', startDate: '2030-06-01', endDate: '2030-09-01' };

test('a form’s messages follow the app’s language, and fall back to English', async () => {
  expect(errorsOf(trip).title).toBe('The title is required.');

  i18next.addResourceBundle('it', 'translation', {
    rules: { required: '{{label}} è obbligatorio.', labels: { title: 'Il titolo' } },
  });
  await i18next.changeLanguage('it');
  expect(errorsOf(trip)).toEqual({
    title: 'Il titolo è obbligatorio.',
    endDate: 'A trip can last at most 60 days. This one has 93.',
  });
});
