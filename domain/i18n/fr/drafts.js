export default {
  title: 'Ébaucher mes journées',
  titleOfDay: 'Ébaucher cette journée',
  offer: {
    title: 'Partez d’une ébauche',
    message: 'Des visites groupées par quartier, avec déjeuner et dîner dans des lieux ayant une mention sans gluten.',
    fromIdeas: 'Vos idées groupées par quartier, avec déjeuner et dîner dans des lieux ayant une mention sans gluten.',
  },
  paces: { relaxed: 'Tranquille', full: 'Bien rempli' },
  another: 'Autre ébauche',
  accept_one: 'Ajouter {{count}} jour',
  accept_other: 'Ajouter {{count}} jours',
  acceptNone: 'Aucun jour choisi',
  added_one: '{{count}} jour ajouté à votre voyage',
  added_other: '{{count}} jours ajoutés à votre voyage',
  useDay: 'Garder le jour {{number}}',
  dayLeftOut: 'Jour {{number}}, écarté',
  nextDay: 'Voir le jour {{number}}',
  sightCount_one: '{{count}} visite',
  sightCount_other: '{{count}} visites',
  mealCount_one: '{{count}} repas',
  mealCount_other: '{{count}} repas',
  planned: 'Déjà prévu',
  fromIdeas: 'Parmi vos idées',
  hearts_one: 'Parmi vos idées, avec {{count}} cœur',
  hearts_other: 'Parmi vos idées, avec {{count}} cœurs',
  noSights: 'Nous n’avons pas d’autre visite pour ce jour. Ajoutez les vôtres aux idées, puis relancez l’ébauche.',
  reasons: {
    dedicated: 'Choisi car indiqué comme cuisine dédiée, avec un détour de {{distance}}',
    dedicated_onWay: 'Choisi car indiqué comme cuisine dédiée, sur votre chemin',
    nearby: 'Choisi pour sa mention et sa proximité, avec un détour de {{distance}}',
    nearby_onWay: 'Choisi pour sa mention, sur votre chemin',
    idea: 'Une de vos idées, avec un détour de {{distance}}',
    idea_onWay: 'Une de vos idées, sur votre chemin',
    repeat: 'Choisi de nouveau, faute d’autre lieu référencé. Le détour est de {{distance}}.',
    repeat_onWay: 'Choisi de nouveau, faute d’autre lieu référencé. Il est sur votre chemin.',
  },
  open: { lunch: 'Aucun lieu pour le déjeuner', dinner: 'Aucun lieu pour le dîner' },
  whyOpen: {
    none_listed:
      'Nous ne connaissons près d’ici aucun lieu avec une mention sans gluten pour ce repas. Emportez à manger ou renseignez-vous sur place.',
    all_closed:
      'Les lieux référencés près d’ici sont indiqués fermés à cette heure. Emportez à manger ou renseignez-vous sur place.',
    no_time: 'Le programme du jour ne laisse pas le temps de rejoindre un lieu référencé.',
    journey: 'Vous serez en trajet. Emportez à manger.',
    travel_day: 'Ce repas tombe trop près de votre trajet, ou hors des villes du voyage. Emportez à manger.',
    no_location:
      'Nous ne savons pas où se passe cette journée. Choisissez sa ville, ou ajoutez une étape avec un lieu.',
  },
  caveat:
    'Les horaires sont estimés. La liste des visites est compilée par un modèle d’IA, sans heures d’ouverture : vérifiez chacune et réservez à l’avance.',
  noEmptyDays: {
    title: 'Chaque jour a son programme',
    message:
      'Nous pouvons encore compléter les repas manquants et ajouter des visites s’il reste du temps. Rien de ce que vous avez prévu ne bouge.',
    action: 'Combler les trous',
  },
  full: 'Il n’y a rien à ajouter à cette journée.',
};
