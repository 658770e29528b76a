export default {
  open: 'Importer une liste',
  title: 'Importer une liste',
  paste: {
    label: 'Collez des noms, adresses ou liens',
    example: 'Le vieux marché\nNotre hôtel, 12 rue de la Gare\nUn lien de votre appli de cartes',
    hint: 'Un lieu par ligne. Vous pourrez les relire avant tout ajout.',
  },
  find: 'Trouver ces lieux',
  chooseFile: 'Choisir un fichier',
  sources: {
    heading: 'Ou importez un fichier',
    saved: {
      title: 'Listes Google Maps',
      detail:
        'Dans Google Takeout, exportez « Enregistré » ou « Maps (vos adresses) ». Décompressez, puis choisissez le CSV ou le JSON d’une liste.',
    },
    maps: {
      title: 'Autres applis de cartes',
      detail: 'KML, KMZ, GPX ou GeoJSON, depuis My Maps, Organic Maps ou d’autres.',
    },
    sheet: { title: 'Un tableur', detail: 'CSV ou xlsx, avec des en-têtes comme Nom, Adresse, Note et Lien.' },
  },
  limits: 'Une liste peut compter jusqu’à {{rows}} lignes et {{fileMb}} Mo.',
  review: {
    title_one: '{{count}} lieu dans votre liste',
    title_other: '{{count}} lieux dans votre liste',
    groups: 'Lieux à afficher',
    unsure: { title: 'Incertains ({{number}})', hint: 'Choisissez le bon lieu. D’ici là, il n’a pas de repère.' },
    matched: { title: 'Trouvés ({{number}})', hint: 'Ils auront un repère sur la carte du voyage.' },
    not_found: {
      title: 'Introuvables ({{number}})',
      hint: 'Nous ne les avons pas trouvés près de votre voyage. Ils sont gardés sans repère, et vous pourrez en placer un plus tard.',
    },
    double: {
      title: 'Déjà là ({{number}})',
      hint: 'Ils sont déjà dans le voyage, ou en double dans votre liste : ils ne sont pas rajoutés.',
    },
    ownPin: 'Au repère de votre liste',
    noPin: 'Garder sans repère',
    startAgain: 'Importer une autre liste',
  },
  add_zero: 'Aucune idée à ajouter',
  add_one: 'Ajouter {{count}} idée',
  add_other: 'Ajouter {{count}} idées',
  added_one: '{{count}} idée ajoutée',
  added_other: '{{count}} idées ajoutées',
  noRoom_zero: 'Ce voyage n’a plus de place pour d’autres idées. Retirez-en d’abord.',
  noRoom_one: 'Ce voyage n’a de place que pour {{count}} idée de plus. Décochez les autres.',
  noRoom_other: 'Ce voyage n’a de place que pour {{count}} idées de plus. Décochez-en quelques-unes.',
  export: {
    title: 'Exporter vers une appli de cartes',
    kml: { title: 'Fichier KML', detail: 'Pour Google My Maps et Organic Maps' },
    gpx: { title: 'Fichier GPX', detail: 'Pour Organic Maps, OsmAnd et les GPS' },
    holds:
      'Le fichier contient les repères de vos étapes et idées, séjours compris. Les notes privées et les détails de réservation en sont exclus.',
    unpinned_one: '{{count}} étape ou idée n’a pas de repère et n’est pas incluse.',
    unpinned_other: '{{count}} étapes ou idées n’ont pas de repère et ne sont pas incluses.',
    nothing: 'Ajoutez d’abord une étape ou une idée avec un repère : il n’y a encore rien à mettre sur une carte.',
    day: 'Jour {{number}} · {{date}}',
    ideas: 'Idées',
    listedAs: 'La mention concerne {{name}}.',
  },
  problems: {
    fileTooLarge: 'Un fichier ne peut pas dépasser {{max}} Mo. N’exportez que ses lieux, sans traces ni photos.',
    unpackedTooLarge: 'Un fichier ne peut pas dépasser {{max}} Mo une fois décompressé. Exportez-le sans ses photos.',
    tooManyRows: 'Une liste ne peut pas dépasser {{max}} lignes. Scindez-la, ou n’exportez que les lieux de ce voyage.',
    onlyLink:
      'Ce fichier ne contient qu’un lien vers une carte, sans ses lieux. Dans Google My Maps, choisissez de nouveau « Exporter au format KML/KMZ » et laissez décochée l’option de mise à jour par lien réseau KML.',
    otherZip: 'Ce zip n’est ni un KMZ ni un xlsx. Décompressez-le et choisissez la liste qu’il contient.',
    noHeadings:
      'Nous n’avons pas pu distinguer les colonnes. Ajoutez une première ligne avec des en-têtes comme Nom, Adresse et Note.',
    openQuote: 'La ligne {{row}} contient un guillemet non fermé.',
    extraCells:
      'La ligne {{row}} a plus de cellules que d’en-têtes. Mettez entre guillemets le texte qui contient des virgules.',
    noPlaces: 'Nous n’avons trouvé aucun lieu dans cette liste. Les traces et les zones sont ignorées.',
    unreadable:
      'Nous n’avons pas pu lire ceci. Choisissez un fichier CSV, xlsx, KML, KMZ, GPX, GeoJSON ou Google Takeout.',
    tooComplex: 'Ce fichier est trop lourd à lire d’un coup. N’exportez que ses lieux, sans traces ni photos.',
  },
};
