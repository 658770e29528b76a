export default {
  trip: {
    title: 'Dupliquer le voyage',
    message:
      'Vous obtenez une copie privée avec les mêmes villes, étapes et notes. Les séjours et trajets suivent les dates. Les membres, photos, visites, confirmations auprès des établissements, références de réservation et sièges ne sont pas copiés.',
    confirm: 'Dupliquer',
    unsent:
      'Dupliquer un voyage nécessite une connexion, pour que la copie contienne toutes vos modifications. Réessayez une fois en ligne.',
    done: 'Dupliqué. Voici votre nouveau voyage.',
  },
  day: {
    menu: 'Plus d’options pour le jour {{number}}',
    duplicate: {
      row: 'Dupliquer vers un autre jour',
      title: 'Dupliquer vers quel jour ?',
      message:
        'Les étapes s’ajoutent après celles de ce jour. Les séjours, références de réservation et sièges ne sont pas copiés.',
      done_one: '{{count}} étape copiée au jour {{to}}.',
      done_other: '{{count}} étapes copiées au jour {{to}}.',
    },
    swap: {
      row: 'Échanger avec un autre jour',
      title: 'Échanger avec quel jour ?',
      message: 'Les étapes, trajets, notes et villes sont échangés. Les séjours gardent leurs nuits.',
      done: 'Jours {{from}} et {{to}} échangés.',
    },
    gone: 'Ce jour ne fait plus partie du voyage.',
  },
};
