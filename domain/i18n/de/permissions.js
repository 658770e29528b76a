export default {
  calendar: 'Zeigt deine Termine im Reisezeitraum, damit du Stopps daraus machen kannst.',
  location: 'Findet als glutenfrei gelistete Orte und Foodtrucks in deiner Nähe.',
  photos: 'Hängt deine Fotos an die Stopps an, die du besucht hast.',
  savePhotos: 'Speichert deine Reiseposter, Zöliakie-Karten und Fotos in deiner Mediathek.',
};
