export default {
  page: {
    title: 'Un voyage partagé avec vous',
    intro: 'Vous avez un accès invité. Cette page suit l’évolution du programme.',
    days: 'Jours',
    today: 'Aujourd’hui',
    map: 'Carte du {{date}}',
    showOnMap: 'Voir sur une carte',
    join: 'Rejoindre ce voyage',
    joinHint: 'Avec un compte gratuit, vous gardez votre place et le programme fonctionne sans réseau.',
    askToJoin:
      'Pour avoir ce programme dans l’appli, où il fonctionne sans réseau, demandez au propriétaire du voyage de vous laisser le rejoindre.',
    credit: 'Carte et lieux © les contributeurs d’OpenStreetMap.',
    offline: 'Pas de connexion. Ce programme n’est peut-être plus à jour.',
    ended: {
      title: 'Ce lien ne fonctionne plus',
      message: 'Demandez-en un nouveau au propriétaire du voyage. Si vous avez rejoint le voyage, il est dans l’appli.',
      openApp: 'Ouvrir l’appli',
    },
  },
  link: {
    badge: 'Invité',
    hint: 'Les invités lisent le programme dans un navigateur, sans compte. Le lien occupe une place.',
    create: 'Créer un lien invité',
    unlabelled: 'Lien invité',
    for: 'Lien invité pour {{label}}',
    detail: 'Lit le programme sans compte',
    earlier:
      'Votre essai précédent a finalement créé un lien invité. Il est dans la liste, où vous pouvez le révoquer.',
    qr: 'QR code du lien invité',
    terms: 'Toute personne ayant ce lien peut lire le programme, adresses comprises, jusqu’à ce que vous le révoquiez.',
    message: 'Notre programme pour « {{title}} »',
    privateNotes: { title: 'Afficher les notes privées', detail: 'Celles du voyage, de ses jours et de ses étapes.' },
    bookings: {
      title: 'Afficher les réservations',
      detail: 'Références, sièges, liens et numéros de téléphone que vous avez saisis.',
    },
    mayJoin: {
      title: 'Autoriser à rejoindre',
      detail:
        'La personne devient lecteur à cette place. Les lecteurs voient les notes privées, réservations, idées et photos.',
    },
    revoked: 'Lien invité révoqué. Il ne s’ouvre plus.',
  },
  handOver: {
    action: 'Céder le voyage',
    title: 'Nommer {{name}} propriétaire ?',
    message:
      '{{name}} gérera ses membres, invitations, liens invités et dates, et son offre fixera le nombre de places. Vous restez éditeur. Seule cette personne pourra vous le rendre.',
    unpublishes: 'Le voyage quitte la communauté jusqu’à ce que cette personne le republie.',
    confirm: 'Céder',
    done: '{{name}} est maintenant propriétaire de « {{title}} ».',
    instead: 'Cédez un voyage à l’un de ses membres, et il reste à tous.',
    to: 'Céder à {{name}}',
  },
  news: {
    badge_one: '{{count}} nouveauté',
    badge_other: '{{count}} nouveautés',
    title_one: '{{count}} modification depuis votre dernière visite',
    title_other: '{{count}} modifications depuis votre dernière visite',
    history: 'Voir l’historique',
  },
};
