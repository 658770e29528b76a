export default {
  kicker: 'Entrada',
  until_one: '{{count}} noche, hasta el {{day}}',
  until_other: '{{count}} noches, hasta el {{day}}',
  startAt: 'Empiezas en {{title}}',
  checkOut: 'Salida de {{title}}',
  arriveAt: 'Llegada a {{title}}',
  arrive: 'Llegada',
  nightAt: 'Noche en {{title}}',
  nightOf: 'Noche {{number}} de {{count}}',
  noLodging: 'Sin alojamiento esta noche',
  addFor: 'Añadir una estancia para la noche del {{day}}',
  late: 'No da tiempo a llegar: retraso aproximado de {{time}}',
  journey: {
    departure: 'Salida',
    arrival: 'Llegada',
    arrivalPin: 'Llegada: {{title}}',
    seat: 'Asiento: {{seat}}',
    leavesNow: 'Sale ahora',
    leavesIn: 'Sale en {{time}}',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
  },
  breakfast: {
    included:
      'El desayuno está incluido. Eso no dice nada del gluten, así que pregunta al hotel y márcalo en la estancia.',
    checked: 'El desayuno está incluido y alguien de este viaje ha consultado al hotel. Vuelve a preguntar al llegar.',
  },
  pack: {
    message: 'Esta comida cae durante tu trayecto, así que lleva la tuya.',
    orderTitle: 'Pide el menú sin gluten',
    order:
      'Pídelo a la aerolínea (código GFML), normalmente con al menos 48 horas de antelación. Lleva también comida, por si no lo embarcan.',
    groceries: 'Compras antes de salir, cerca de {{title}}',
  },
};
