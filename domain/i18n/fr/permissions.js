export default {
  calendar: 'Affiche vos événements aux dates d’un voyage, pour en faire des étapes.',
  location: 'Trouve près de vous des lieux et food trucks avec une mention sans gluten.',
  photos: 'Joint vos photos aux étapes que vous avez visitées.',
  savePhotos: 'Enregistre vos affiches de voyage, cartes cœliaques et photos dans votre photothèque.',
};
