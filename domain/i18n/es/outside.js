export default {
  titles: {
    restaurant: 'Restaurante',
    grocery: 'Tienda de alimentación',
    event: 'Evento',
    lodging: 'Alojamiento',
    parking: 'Parking',
    food_truck: 'Food truck',
    activity: 'Actividad',
    other: 'Parada',
    transport: 'Trayecto',
  },
  preview: {
    outline: '{{days}} en {{cities}}, {{stops}}.',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    stops_one: '{{count}} parada',
    stops_other: '{{count}} paradas',
    noSummary: 'Un viaje compartido por alguien que come sin gluten.',
  },
  checkIn: 'Entrada: {{time}}',
};
