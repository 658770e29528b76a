export default {
  counts_one: '{{count}} report: {{outcomes}}, {{month}}',
  counts_other: '{{count}} reports: {{outcomes}}, latest {{month}}',
  tally: {
    fine_one: '{{count}} fine',
    fine_other: '{{count}} fine',
    ill_one: '{{count}} ill',
    ill_other: '{{count}} ill',
    notEaten_one: '{{count}} did not eat',
    notEaten_other: '{{count}} did not eat',
  },
  marked: { favourite: 'Your favourite', never_again: 'You marked this “Never again”' },
};
