export default {
  title: 'Manger en route',
  open: 'Manger en route, vers {{to}}',
  ends: 'De {{from}} à {{to}}',
  noRoute:
    'Aucun itinéraire n’est connu : ces lieux sont à moins de {{width}} de la ligne droite. La route peut passer ailleurs, et elle est plus longue.',
  routed: 'Les meilleurs lieux de chaque tronçon, à moins de {{width}} de l’itinéraire.',
  detours: 'Les détours sont à vol d’oiseau, aller-retour.',
  gapTitle: 'Plus long tronçon sans lieu référencé : {{length}}',
  gapTitle_straight: 'Plus long tronçon sans lieu référencé : {{length}} à vol d’oiseau',
  gap: 'Entre {{from}} et {{to}}.',
  pack: 'Emportez à manger.',
  noneTitle: 'Aucun lieu référencé sur cette route',
  none: 'Emportez à manger pour toute la route. Il existe peut-être des lieux que personne n’a encore référencés ici.',
  atStart: 'Au départ',
  along: 'Après {{distance}}',
  saved: 'Enregistré sur ce téléphone. Passez en ligne pour voir les changements.',
  added: 'Ajouté sur la route : {{name}}.',
};
