export default {
  trip: {
    title: 'Duplicar viaje',
    message:
      'Tendrás una copia privada con las mismas ciudades, paradas y notas. Las estancias y los trayectos se mueven con las fechas. No se copian los miembros, fotos, visitas, consultas a locales, localizadores ni asientos.',
    confirm: 'Duplicar',
    unsent:
      'Duplicar un viaje requiere conexión, para que la copia tenga todos tus cambios. Inténtalo de nuevo cuando la tengas.',
    done: 'Duplicado. Este es tu nuevo viaje.',
  },
  day: {
    menu: 'Más opciones del día {{number}}',
    duplicate: {
      row: 'Duplicar en otro día',
      title: '¿En qué día duplicarlo?',
      message:
        'Las paradas se añaden tras las de ese día. No se copian las estancias, los localizadores ni los asientos.',
      done_one: '1 parada copiada al día {{to}}.',
      done_other: '{{count}} paradas copiadas al día {{to}}.',
    },
    swap: {
      row: 'Intercambiar con otro día',
      title: '¿Con qué día intercambiarlo?',
      message:
        'Se intercambian las paradas, los trayectos, las notas y las ciudades. Las estancias conservan sus noches.',
      done: 'Días {{from}} y {{to}} intercambiados.',
    },
    gone: 'Ese día ya no forma parte del viaje.',
  },
};
