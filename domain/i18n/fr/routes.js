export default {
  shorten: 'Raccourcir la journée',
  shortenDay: 'Raccourcir la journée, {{day}}',
  saves: '{{time}} de déplacement en moins',
  saves_drive: '{{time}} de route en moins',
  saves_walk: '{{time}} de marche en moins',
  comparison: '{{after}} au lieu de {{before}}',
  rule: 'Le point de départ, les séjours, les trajets, les repas désignés et les étapes avec une heure ou visitées gardent leur place.',
  stays: 'Inchangée',
  was: 'Avant : {{number}}',
  apply: 'Utiliser cet ordre',
  applied: 'Journée réorganisée : {{time}} en moins',
  streets: {
    getting: 'Chargement des rues : {{name}}',
    missing: 'Pas encore de rues : {{name}}',
    andMore_one: '{{name}} et {{count}} autre zone',
    andMore_other: '{{name}} et {{count}} autres zones',
    percent: '{{percent}} %',
    retry: 'Réessayer',
    steps: {
      queued: 'En attente. Vous pouvez continuer.',
      working: 'Recherche de la carte. Vous pouvez continuer.',
      download: 'Téléchargement. Vous pouvez continuer.',
      build: 'Préparation de la carte, de la recherche et des temps de trajet.',
      join: 'Raccordement des routes aux zones voisines.',
    },
    reasons: {
      download_failed: 'Le serveur n’a pas pu télécharger la carte.',
      import_failed: 'Le serveur n’a pas pu préparer la carte.',
      no_space: 'Le serveur n’a plus de place pour d’autres cartes.',
      daily_limit: 'Vous pouvez demander {{limit}} nouvelles zones par jour. Rouvrez ce voyage demain.',
    },
  },
  alreadyShort: {
    title: 'Aucun ordre plus rapide',
    message: 'Déplacer les étapes sans heure ne ferait pas gagner une minute.',
  },
  unavailable: {
    title: 'Il manque des temps de trajet',
    no_coverage:
      'Ce serveur n’a pas de carte routière couvrant toutes les étapes du jour. Vous pouvez toujours les réordonner en les faisant glisser.',
    no_road:
      'L’une de ces étapes est inaccessible depuis les autres. Vous pouvez toujours les réordonner en les faisant glisser.',
    engine_failed: 'Le calcul d’itinéraire ne répond pas. Réessayez dans un instant.',
  },
};
