/**
 * What the rules say about a form's input, in i18next's format. The server answers with this English, and the app
 * loads it as `rules.*`. Mistakes that only an API client can make are worded in their schemas instead.
 */
export const MESSAGES = {
  required: '{{label}} is required.',
  text: '{{label}} must be text.',
  tooLong: '{{label}} can have at most {{max}} characters.',
  brokenCharacter: '{{label}} has a broken character.',
  date: '{{label}} must be a real date, as YYYY-MM-DD.',
  years: '{{label}} must be between {{first}} and {{last}}.',
  dateAndTime: '{{label}} needs a date and a time.',
  instant: '{{label}} must be a date and time with a zone, such as 2030-06-01T18:00:00Z.',
  time: 'Enter the time as HH:mm, such as 09:30.',
  email: 'Enter an email address, such as name@example.com.',
  phone: 'Enter a phone number with digits, such as +39 06 123 4567.',
  link: 'A link must start with http:// or https://.',
  enterPassword: 'Enter your password.',
  choosePassword: 'Choose a password.',
  shortPassword: 'Use at least {{min}} characters.',
  longPassword: 'A password can have at most {{max}} bytes. Accented letters and emoji take several each.',
  endsBeforeStart: 'The last day cannot be before the first.',
  longTrip: 'A trip can last at most {{max}} days. This one has {{length}}.',
  fullTrip: 'A trip holds at most {{max}} stops.',
  fullIdeas: 'A trip holds at most {{max}} ideas.',
  fullDay: 'A day holds at most {{max}} stops.',
  duration: 'Give the length in whole minutes, up to 24 hours.',
  checkOutEarly: 'The check-out cannot be before the check-in.',
  arrivesEarly: 'The arrival cannot be before the departure. Give each in its own local time.',
  tags: 'Pick at most {{max}} tags.',
  quietHours: 'Quiet hours must end at another time than they start.',
  futureVisit: 'The date of the visit cannot be in the future.',
  repeatOverlaps: 'An event that repeats must end before its next date starts.',
  repeatTooLong: 'An event can repeat for at most {{max}} days.',
  repeatTooShort: 'The event would not repeat by then. Pick a later last day.',
  labels: {
    activity: 'The activity',
    address: 'The address',
    arrivalDate: 'The arrival date',
    bookingRef: 'The booking reference',
    checkOut: 'The check-out date',
    seat: 'The seat',
    serviceNumber: 'The number',
    comment: 'The comment',
    description: 'The description',
    destination: 'The destination',
    end: 'The end',
    firstDay: 'The first day',
    gfNote: 'The gluten note',
    label: 'The label',
    lastDay: 'The last day',
    link: 'A link',
    name: 'The name',
    note: 'A note',
    ownName: 'Your name',
    recoveryCode: 'The recovery code',
    start: 'The start',
    summary: 'The summary',
    title: 'The title',
    visitDate: 'The date of the visit',
    venueName: 'The venue’s name',
  },
};

function inEnglish(key, values) {
  const text = key.split('.').reduce((group, name) => group[name], MESSAGES);
  return text.replace(/{{(\w+)}}/g, (_match, name) => values[name]);
}

let translate = inEnglish;

export function translateMessagesWith(translator) {
  translate = translator;
}

/** A `label` is a key of `MESSAGES.labels`, or else an API name that stays as it is. */
export const message = (key, { label, ...values } = {}) =>
  translate(key, { ...values, label: label in MESSAGES.labels ? translate(`labels.${label}`) : label });

/** For a zod check. The words are looked up when it fails, so they follow the app's language. */
export const refusal = (key, values) => ({ error: () => message(key, values) });

/** The first message for each field, keyed by its path. */
export function fieldErrors(error) {
  const fields = {};
  for (const issue of error.issues) fields[issue.path.join('.')] ??= issue.message;
  return fields;
}
