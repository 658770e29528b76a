export default {
  shorten: 'Shorten this day',
  shortenDay: 'Shorten this day, {{day}}',
  saves: 'Saves {{time}} of driving',
  comparison: '{{after}} instead of {{before}}',
  rule: 'The first stop, lodging, named meals, and timed or visited stops keep their place.',
  stays: 'Not moved',
  was: 'Was {{number}}',
  apply: 'Use this order',
  applied: 'Day reordered, saving {{time}}',
  alreadyShort: {
    title: 'No quicker order found',
    message: 'Moving the untimed stops would not save a minute of driving.',
  },
  unavailable: {
    title: 'Drive times are missing',
    no_coverage: 'This server has no road map that holds all of this day’s stops. You can still drag them into order.',
    no_road: 'One of these stops cannot be reached by road. You can still drag them into order.',
    engine_failed: 'Routing is not answering. Try again in a moment.',
  },
};
