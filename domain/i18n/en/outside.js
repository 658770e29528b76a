// What is written into things that leave a trip: a copy of it, a link's preview and a calendar file.
export default {
  // The title of a masked stop, in a copy of a published trip.
  titles: {
    restaurant: 'Restaurant',
    grocery: 'Grocery store',
    event: 'Event',
    lodging: 'Lodging',
    parking: 'Parking',
    food_truck: 'Food truck',
    activity: 'Activity',
    other: 'Stop',
    transport: 'Journey',
  },
  preview: {
    outline: '{{days}} in {{cities}}, {{stops}}.',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    stops_one: '{{count}} stop',
    stops_other: '{{count}} stops',
    noSummary: 'A trip shared by a gluten-free traveller.',
  },
  checkIn: 'Check-in {{time}}',
};
