export default {
  titles: {
    restaurant: 'Ristorante',
    grocery: 'Negozio di alimentari',
    event: 'Evento',
    lodging: 'Alloggio',
    parking: 'Parcheggio',
    food_truck: 'Food truck',
    activity: 'Attività',
    other: 'Tappa',
    transport: 'Spostamento',
  },
  preview: {
    outline: '{{days}} a {{cities}}, {{stops}}.',
    days_one: '{{count}} giorno',
    days_other: '{{count}} giorni',
    stops_one: '{{count}} tappa',
    stops_other: '{{count}} tappe',
    noSummary: 'Un viaggio condiviso da chi viaggia senza glutine.',
  },
  checkIn: 'Check-in {{time}}',
};
