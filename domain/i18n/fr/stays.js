export default {
  kicker: 'Arrivée',
  until_one: '{{count}} nuit, jusqu’au {{day}}',
  until_other: '{{count}} nuits, jusqu’au {{day}}',
  startAt: 'Point de départ : {{title}}',
  checkOut: 'Quitter {{title}}',
  arriveAt: 'Arrivée : {{title}}',
  arrive: 'Arrivée',
  nightAt: 'Nuit : {{title}}',
  nightOf: 'Nuit {{number}} sur {{count}}',
  noLodging: 'Pas d’hébergement cette nuit',
  addFor: 'Ajouter un séjour pour la nuit du {{day}}',
  late: 'Impossible d’arriver à temps : environ {{time}} de retard',
  journey: {
    departure: 'Départ',
    arrival: 'Arrivée',
    arrivalPin: 'Arrivée : {{title}}',
    seat: 'Siège : {{seat}}',
    leavesNow: 'Départ imminent',
    leavesIn: 'Départ dans {{time}}',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
  },
  breakfast: {
    included:
      'Le petit-déjeuner est inclus. Cela ne dit rien du gluten : demandez à l’hôtel et notez-le sur le séjour.',
    checked:
      'Le petit-déjeuner est inclus, et un membre du voyage s’est renseigné auprès de l’hôtel. Redemandez à votre arrivée.',
  },
  pack: {
    message: 'Ce repas tombe pendant votre trajet : emportez à manger.',
    orderTitle: 'Commandez le repas sans gluten',
    order:
      'Demandez-le à la compagnie (code GFML), en général au moins 48 heures avant. Emportez aussi à manger, au cas où il ne serait pas à bord.',
    groceries: 'Courses avant le départ, près de {{title}}',
  },
};
