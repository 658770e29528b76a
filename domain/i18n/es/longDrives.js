export default {
  title: 'Comer en ruta',
  open: 'Comer en ruta, hacia {{to}}',
  ends: 'De {{from}} a {{to}}',
  noRoute:
    'No se conoce la ruta, así que estos lugares están a menos de {{width}} de la línea recta. La carretera puede ir por otro sitio, y es más larga.',
  routed: 'Los mejores lugares de cada tramo, a menos de {{width}} de la ruta.',
  detours: 'Los desvíos son en línea recta, ida y vuelta.',
  gapTitle: 'Tramo más largo sin lugares con mención: {{length}}',
  gapTitle_straight: 'Tramo más largo sin lugares con mención: {{length}} en línea recta',
  gap: 'Entre {{from}} y {{to}}.',
  pack: 'Lleva comida para ese tramo.',
  noneTitle: 'Ningún lugar con mención en esta ruta',
  none: 'Lleva comida para todo el camino. Puede haber lugares que nadie haya añadido aún.',
  atStart: 'Al salir',
  along: 'Tras {{distance}}',
  saved: 'Guardado en este teléfono. Conéctate para ver si hay cambios.',
  added: 'Se añadió {{name}} a la ruta.',
};
