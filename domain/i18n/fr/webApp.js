export default {
  newer: {
    message: 'Une nouvelle version de l’appli est prête. Vos voyages et modifications non envoyées restent intacts.',
    action: 'Mettre à jour',
  },
  install: {
    title: 'Ajoutez l’appli à l’écran d’accueil',
    iphone:
      'Touchez Partager, puis Sur l’écran d’accueil, et connectez-vous-y. Vos voyages s’ouvriront alors sans réseau.',
    android:
      'Ouvrez le menu du navigateur et choisissez Ajouter à l’écran d’accueil. Vous pourrez alors partager un lieu de Maps vers un voyage.',
  },
  share: { title: 'Ajouter à quel voyage ?', noTripsMessage: 'Préparez d’abord un voyage, puis repartagez ce lieu.' },
};
