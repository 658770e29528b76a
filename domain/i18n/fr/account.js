export default {
  kicker: 'Votre compte',
  title: 'Profil',
  links: {
    ChangeName: 'Modifier le nom',
    SavedPlaces: 'Lieux enregistrés',
    AlertSettings: 'Réglages des alertes',
    HiddenContributors: 'Contributeurs masqués',
    Moderation: 'Modération',
    ChangePassword: 'Changer de mot de passe',
    ChangeEmail: 'Changer d’e-mail',
    RecoveryCode: 'Code de récupération',
    Devices: 'Appareils connectés',
    DownloadData: 'Télécharger mes données',
    Credits: 'Sources des données',
    DeleteAccount: 'Supprimer le compte',
  },
  theme: { title: 'Thème', system: 'Système', light: 'Clair', dark: 'Sombre' },
  plan: {
    free: 'Offre gratuite',
    freeDetail: 'Préparez chaque voyage à {{seats}} personnes au plus.',
    ended: 'Plus a pris fin le {{date}}. Vos membres, sauvegardes et voyages publiés sont conservés.',
    plus: 'Offre Plus',
    until: 'Jusqu’au {{date}}',
    upgrade: 'Passer à Plus',
    restore: 'Restaurer les achats',
    restored: { plus: 'Plus est actif sur ce compte.', free: 'Ce compte n’a aucun achat à restaurer.' },
  },
  paywall: {
    title: 'Plus',
    reasons: {
      general: {
        title: 'Allez plus loin avec Plus',
        message: 'La planification, les lieux et les alertes sont gratuits et le resteront.',
      },
      seats: {
        title: 'De la place pour tout le monde',
        message:
          'Un voyage gratuit accueille {{free}} personnes, vous et les invitations en attente compris. Avec Plus, jusqu’à {{plus}}.',
      },
      publish: {
        title: 'Publier nécessite Plus',
        message: 'Partagez votre itinéraire pour que d’autres sachent où vous avez mangé.',
      },
      backup: {
        title: 'La sauvegarde nécessite Plus',
        message: 'En attendant, vos photos ne sont que sur ce téléphone.',
      },
      active: { title: 'Vous avez Plus', message: 'Tout ceci est activé sur votre compte.' },
    },
    benefits: {
      seats: {
        title: 'Jusqu’à {{plus}} personnes par voyage',
        detail: 'Seul le propriétaire du voyage a besoin de Plus.',
      },
      publish: { title: 'Publication dans la communauté', detail: 'Les notes privées et les noms restent privés.' },
      backup: { title: 'Sauvegarde des photos', detail: 'Dans les voyages partagés, visibles par tous les membres.' },
      noAds: { title: 'Sans publicité', detail: 'Ni dans Voyages, ni dans Explorer.' },
    },
    buy: 'Passer à Plus',
    noCharge: 'Rien n’est débité : le paiement par la boutique n’est pas connecté. Plus est activé pour un an.',
    notOnSale: 'Plus n’est pas en vente sur ce serveur. La personne qui le gère peut l’activer pour vous.',
    bought: 'Plus est activé. Rien n’a été débité.',
  },
  password: {
    current: 'Mot de passe actuel',
    own: 'Votre mot de passe',
    new: 'Nouveau mot de passe',
    effect:
      'Vos autres appareils seront déconnectés. Un code de récupération reste valable : renouvelez-le aussi si quelqu’un connaissait votre mot de passe.',
    save: 'Changer le mot de passe',
    done: 'Votre mot de passe a été modifié.',
  },
  recovery: {
    offerTitle: 'Gardez un accès de secours',
    offer:
      'Nous n’envoyons aucun e-mail. Si vous oubliez votre mot de passe, un code de récupération vous rend vos voyages.',
    get: 'Obtenir un code',
    dismiss: 'Non merci',
    inProfile: 'Vous pouvez obtenir un code de récupération à tout moment dans Profil.',
    none: 'Vous n’en avez pas encore',
    about:
      'Si vous oubliez votre mot de passe, ce code et votre e-mail permettent d’en choisir un autre. Il ne sert qu’une fois.',
    make: 'Créer un code',
    renew: 'Créer un nouveau code',
    replaces: 'Le code créé le {{date}} ne fonctionnera plus.',
    unknown: 'Nous n’avons pas pu obtenir votre nouveau code, et l’ancien ne fonctionne peut-être plus. Réessayez.',
    once: 'Il ne s’affiche qu’une fois',
    keep: 'Conservez-le hors de cet appareil, dans un gestionnaire de mots de passe ou sur papier. Quiconque a ce code et votre e-mail peut s’emparer de votre compte.',
    copy: 'Copier',
    copied: 'Code copié.',
    saveFile: 'Enregistrer le fichier',
    file: 'Code de récupération de {{email}} pour Gluten Free Trip Planner :\n\n{{code}}\n\nPour l’utiliser, choisissez « Mot de passe oublié ? » à la connexion. Il ne sert qu’une fois.\n',
    saved: 'Je l’ai conservé',
  },
  email: {
    current: 'Vous vous connectez actuellement avec {{email}}.',
    new: 'Nouvel e-mail',
    hint: 'Relisez bien l’adresse : nous n’envoyons pas d’e-mail de confirmation.',
    save: 'Enregistrer l’e-mail',
    done: 'Désormais, connectez-vous avec {{email}}.',
  },
  devices: {
    names: { app: 'L’appli sur {{system}}', browser: '{{browser}} sur {{system}}', unknown: 'Appareil inconnu' },
    current: 'Cet appareil',
    lastUsed: 'Dernière utilisation : {{date}}',
    signedIn: 'Connexion : {{date}}',
    about:
      'La dernière utilisation peut avoir un jour de retard. Si un appareil n’est pas à vous, changez de mot de passe et renouvelez votre code de récupération.',
    signOutOthers: 'Déconnecter les autres',
    askTitle: 'Déconnecter vos autres appareils ?',
    askMessage:
      'Ils ne recevront plus d’alertes. Leurs modifications non envoyées y attendront votre prochaine connexion.',
    confirm: 'Les déconnecter',
    done: 'Vos autres appareils sont déconnectés.',
  },
  export: {
    about:
      'Un fichier zip à conserver, qui s’ouvre sans cette appli. Avec beaucoup de photos, il peut être lourd : utilisez le Wi-Fi.',
    parts: {
      trips: {
        title: 'Tous les voyages',
        detail: 'Avec leurs notes, réservations et idées, en texte lisible et en JSON.',
      },
      photos: {
        title: 'Photos et vidéos',
        detail: 'Les photos sauvegardées de vos voyages et les vidéos que vous avez créées.',
      },
      places: {
        title: 'Lieux et événements',
        detail: 'Ce que vous avez enregistré, marqué, signalé, suivi ou ajouté.',
      },
      profile: { title: 'Votre profil', detail: 'Avec vos convives et vos réglages d’alertes.' },
    },
    phoneOnly_one: '{{count}} photo n’est que sur ce téléphone : elle n’est pas dans le zip.',
    phoneOnly_other: '{{count}} photos ne sont que sur ce téléphone : elles ne sont pas dans le zip.',
    private: 'Il contient des notes privées et des données de santé : rangez-le avec soin.',
    start: 'Télécharger le zip',
    failed: 'Le téléchargement n’a pas abouti. Vérifiez la connexion et l’espace libre, puis réessayez.',
    lacksEdits: 'Certaines modifications de ce téléphone n’ont pas pu être envoyées : elles ne sont pas dans le zip.',
    ideas: 'Idées',
    readMe:
      'Voici vos données de Gluten Free Trip Planner, en date du {{date}}.\n\nChaque voyage a son dossier dans « trips ». Ouvrez trip.txt pour lire son programme, ses notes et ses idées. trip.json contient la même chose pour d’autres logiciels, et le dossier contient aussi les photos sauvegardées du voyage et vos vidéos. Les photos jamais sauvegardées ne sont que sur votre téléphone.\n\nLes autres fichiers contiennent votre profil et vos convives, vos lieux et voyages enregistrés, vos témoignages, les lieux que vous avez marqués, les événements qui vous intéressent, les villes suivies, ce que vous avez ajouté ou signalé, et les contributeurs que vous avez masqués.\n\nCes fichiers contiennent des notes privées, des détails de réservation et des données de santé : rangez-les avec soin.',
  },
  signOut: {
    action: 'Se déconnecter',
    anyway: 'Se déconnecter quand même',
    title: 'Se déconnecter ?',
    message: 'Vos voyages quittent ce téléphone et y reviendront à votre prochaine connexion.',
    unsent_one:
      '{{count}} modification n’a pas été envoyée. Elle attendra sur ce téléphone que vous vous y reconnectiez.',
    unsent_other:
      '{{count}} modifications n’ont pas été envoyées. Elles attendront sur ce téléphone que vous vous y reconnectiez.',
    photos_one: '{{count}} photo n’est que sur ce téléphone. Vous la retrouverez en vous y reconnectant.',
    photos_other: '{{count}} photos ne sont que sur ce téléphone. Vous les retrouverez en vous y reconnectant.',
    offline: 'Vous êtes hors ligne : sans réseau, vous ne pourrez ni vous reconnecter ni voir vos voyages.',
  },
  credits: {
    openStreetMap: {
      title: '© les contributeurs d’OpenStreetMap',
      detail: 'Mentions sans gluten, rues, adresses, côtes et routes, sous Open Database License 1.0.',
    },
    geoNames: { title: 'GeoNames', detail: 'Villes et fuseaux horaires, sous CC BY 4.0.' },
    ourAirports: { title: 'OurAirports', detail: 'Aéroports et leurs codes, dans le domaine public.' },
    naturalEarth: { title: 'Natural Earth', detail: 'Frontières, lacs et rivières, dans le domaine public.' },
    valhalla: { title: 'Valhalla', detail: 'Calcule les temps de route.' },
    leaflet: { title: 'Leaflet et Protomaps', detail: 'Dessinent la carte.' },
    lucide: { title: 'Lucide', detail: 'Les icônes.' },
  },
};
