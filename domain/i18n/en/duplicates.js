export default {
  trip: {
    title: 'Duplicate trip',
    message:
      'You get a private copy with the same cities, stops and notes. Stays and journeys move with the dates. Companions, photos, visits, venue checks, booking references and seats are not copied.',
    confirm: 'Duplicate',
    unsent: 'Duplicating a trip needs a connection, so that the copy has all your edits. Try again when you have one.',
    done: 'Duplicated. This is your new trip.',
  },
  day: {
    menu: 'More for day {{number}}',
    duplicate: {
      row: 'Duplicate to another day',
      title: 'Duplicate to which day?',
      message: 'The stops are added after that day’s own. Stays, booking references and seats are not copied.',
      done_one: '1 stop copied to day {{to}}.',
      done_other: '{{count}} stops copied to day {{to}}.',
    },
    swap: {
      row: 'Swap with another day',
      title: 'Swap with which day?',
      message: 'Stops, journeys, notes and cities change places. Stays keep their nights.',
      done: 'Days {{from}} and {{to}} swapped.',
    },
    gone: 'That day is no longer part of the trip.',
  },
};
