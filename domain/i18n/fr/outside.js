export default {
  titles: {
    restaurant: 'Restaurant',
    grocery: 'Épicerie',
    event: 'Événement',
    lodging: 'Hébergement',
    parking: 'Parking',
    food_truck: 'Food truck',
    activity: 'Activité',
    other: 'Étape',
    transport: 'Trajet',
  },
  preview: {
    outline: '{{days}} à {{cities}}, {{stops}}.',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
    stops_one: '{{count}} étape',
    stops_other: '{{count}} étapes',
    noSummary: 'Un voyage partagé par une personne qui mange sans gluten.',
  },
  checkIn: 'Arrivée à {{time}}',
};
