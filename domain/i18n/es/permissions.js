export default {
  calendar: 'Muestra tus eventos en las fechas de un viaje para que los conviertas en paradas.',
  location: 'Encuentra cerca de ti lugares y food trucks con mención sin gluten.',
  photos: 'Adjunta tus fotos a las paradas que visitaste.',
  savePhotos: 'Guarda tus pósteres de viaje, tarjetas celíacas y fotos en tu galería.',
};
