export default {
  titles: {
    restaurant: 'Restaurant',
    grocery: 'Lebensmittelladen',
    event: 'Event',
    lodging: 'Unterkunft',
    parking: 'Parken',
    food_truck: 'Foodtruck',
    activity: 'Aktivität',
    other: 'Stopp',
    transport: 'Fahrt',
  },
  preview: {
    outline: '{{days}} in {{cities}}, {{stops}}.',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
    stops_one: '{{count}} Stopp',
    stops_other: '{{count}} Stopps',
    noSummary: 'Eine Reise, geteilt von jemandem, der glutenfrei lebt.',
  },
  checkIn: 'Check-in {{time}}',
};
