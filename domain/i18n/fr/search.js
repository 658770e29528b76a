export default {
  clear: 'Effacer la recherche',
  pasteHint: 'Vous pouvez coller un lien de carte, un plus code ou des coordonnées.',
  eat: 'Manger',
  see: 'Voir',
  saved: 'Mes lieux',
  asWritten: {
    title: 'Garder tel quel',
    noPosition:
      'Ce lien ne contient pas de position. Vous pouvez le garder sur une étape et placer un repère plus tard.',
    linkName: 'Lieu issu d’un lien',
    keepsLink: 'Sans repère · garde le lien',
    keepsAddress: 'Sans repère · « Ouvrir le plan » le cherchera',
  },
  where: {
    keptAsText: 'Si vous ne choisissez aucun résultat, ce texte servira d’adresse.',
    pinStays: 'Le repère reste ici, sauf si vous choisissez un autre lieu.',
    removePin: 'Retirer le repère',
  },
  link: { label: 'Lien', example: 'Lien de réservation, menu ou carte' },
  sights: {
    near: 'À voir près de {{name}}',
    more: 'Voir plus',
    listed_one: '{{count}} lieu avec mention sans gluten à moins de $t(travel.radius, {"km": 1})',
    listed_other: '{{count}} lieux avec mention sans gluten à moins de $t(travel.radius, {"km": 1})',
    noneListed: 'Aucune mention sans gluten connue à moins de $t(travel.radius, {"km": 1})',
    visit: 'Visite de {{time}}',
    hours: '{{hours}} h',
    source: 'Les visites et leurs durées sont compilées par un modèle d’IA. Vérifiez les horaires avant d’y aller.',
    noneTitle: 'Aucune visite dans notre liste près de {{name}}',
    noneMessage:
      'Notre liste ne couvre que les destinations connues. Collez un lien de carte ci-dessus, ou placez un repère.',
  },
  categories: {
    airport: 'Aéroport',
    beach: 'Plage',
    castle: 'Château ou palais',
    district: 'Quartier',
    entertainment: 'Loisirs',
    historic: 'Site historique',
    landmark: 'Monument',
    market: 'Marché',
    museum: 'Musée',
    nature: 'Nature',
    park: 'Parc',
    religious: 'Lieu de culte',
    square: 'Place',
    station: 'Gare',
    street: 'Rue',
    viewpoint: 'Point de vue',
    zoo: 'Zoo ou aquarium',
  },
  noListings: {
    here: 'cet endroit',
    searchMaps: 'Chercher dans l’appli de cartes',
    mapsQuery: 'sans gluten',
    noData: {
      title: 'Nous n’avons pas de données près de {{name}}',
      message:
        'Cela ne veut pas dire qu’il n’y a nulle part où manger. Cherchez du sans gluten dans votre appli de cartes, et renseignez-vous auprès de chaque établissement.',
    },
    nothingListed: {
      title: 'Rien n’est référencé près de {{name}}',
      message:
        'Nous avons les données de cette zone, et aucun lieu aussi proche n’a de mention sans gluten. Votre appli de cartes en connaît peut-être un.',
    },
  },
};
