export default {
  newer: {
    message: 'Hay una nueva versión de la app. Tus viajes y los cambios sin enviar se quedan como están.',
    action: 'Actualizar ahora',
  },
  install: {
    title: 'Pon la app en tu pantalla de inicio',
    iphone:
      'Toca Compartir, luego Añadir a pantalla de inicio, e inicia sesión allí. Tus viajes se abrirán sin cobertura.',
    android:
      'Abre el menú del navegador y elige Añadir a pantalla de inicio. Así podrás compartir un lugar de Maps con un viaje.',
  },
  share: { title: '¿A qué viaje añadirlo?', noTripsMessage: 'Planea antes un viaje y vuelve a compartir este lugar.' },
};
