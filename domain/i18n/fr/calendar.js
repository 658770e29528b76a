export default {
  title: 'Importer du calendrier',
  introduction: 'Vos événements en étapes',
  phone: {
    message:
      'Nous affichons vos événements ({{dates}}) et vous choisissez lesquels ajouter. Rien d’autre ne quitte votre téléphone.',
    action: 'Autoriser le calendrier',
  },
  file: {
    message:
      'Choisissez un fichier .ics de votre calendrier ou d’une réservation. Nous affichons ses événements à vos dates ({{dates}}).',
    action: 'Choisir un fichier .ics',
    another: 'Choisir un autre fichier',
    tooLarge: 'Un fichier de calendrier ne peut pas dépasser {{megabytes}} Mo. Exportez moins de dates et réessayez.',
  },
  denied: {
    title: 'L’accès au calendrier est désactivé',
    message:
      'Pour afficher les événements de votre voyage, l’appli doit lire votre calendrier. Vous pouvez l’autoriser dans les réglages.',
  },
  empty: {
    title: 'Rien de nouveau à importer',
    message: 'Aucun événement à ces dates ({{dates}}) qui ne soit déjà dans le voyage.',
  },
  unreadable_one: '{{count}} événement n’a pas pu être lu. {{title}} : {{reason}}',
  unreadable_other: '{{count}} événements n’ont pas pu être lus. Le premier est {{title}} : {{reason}}',
  untitled: 'Événement sans titre',
  allDay: 'Toute la journée',
  noTime: 'Sans heure',
  timeInZone: '{{time}}, heure de {{city}}',
  timeInCalendar: '{{time}} dans votre calendrier',
  localClock: 'Heure locale',
  localClockHint: 'Certains événements sont dans un autre fuseau. Chacun est converti à l’heure de son étape.',
  ownClock: 'Telle quelle',
  ownClockHint:
    'Les heures restent telles quelles. À choisir si vous les avez saisies chez vous en pensant à l’heure locale.',
  clock: {
    title: 'Quel fuseau ?',
    message:
      'Certains événements sont en heure UTC, et nous ne connaissons pas le fuseau de la destination ({{destination}}).',
    city: 'Une ville du même fuseau',
    own: 'Mon fuseau ({{city}})',
    needed: 'Choisissez d’abord un fuseau',
  },
  planned: 'Modifié dans votre calendrier. Votre voyage indique « {{title}} » ({{when}}).',
  found_one: '{{count}} événement',
  found_other: '{{count}} événements',
  selectAll: 'Tout cocher',
  selectNone: 'Tout décocher',
  import_zero: 'Choisissez des événements',
  import_one: 'Ajouter {{count}} étape',
  import_other: 'Ajouter {{count}} étapes',
  update_one: 'Actualiser {{count}} étape',
  update_other: 'Actualiser {{count}} étapes',
  importAndUpdate: 'Ajouter {{adds}}, actualiser {{updates}}',
  imported_one: '{{count}} étape ajoutée',
  imported_other: '{{count}} étapes ajoutées',
  updated_one: '{{count}} étape actualisée',
  updated_other: '{{count}} étapes actualisées',
  unpinned: '{{count}} sans lieu',
  lookupFailed: 'Nous n’avons pas pu localiser les événements. Réessayez, ou ajoutez-les sans repère.',
  withoutPins: 'Ajouter sans repères',
  nothingToExport: 'Ajoutez d’abord une étape : il n’y a encore rien à exporter.',
};
