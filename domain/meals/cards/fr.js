export default {
  headlines: {
    me: 'J’ai la maladie cœliaque. Je ne peux pas manger de gluten.',
    child: 'Mon enfant a la maladie cœliaque et ne peut pas manger de gluten.',
    partner: 'La personne qui m’accompagne a la maladie cœliaque et ne peut pas manger de gluten.',
  },
  avoid:
    'Le repas ne doit contenir ni blé, ni farine de blé, ni orge, ni seigle, ni épeautre, ni avoine ordinaire. Même une miette rend malade.',
  crossContact:
    'Merci de préparer ce repas à part, avec des mains, des poêles et des ustensiles propres. N’utilisez pas d’huile ni d’eau ayant servi à cuire des aliments contenant du gluten.',
  traps:
    'Il y a aussi du gluten dans les sauces liées à la farine, la chapelure, le poisson fariné, la bière, la sauce soja et certaines galettes de sarrasin.',
  trapsInEnglish:
    'Gluten is also in sauces thickened with flour, breadcrumbs, floured fish, beer, soy sauce and some buckwheat galettes.',
  alsoAvoid: 'Merci d’éviter aussi :',
  foods: {
    lactose: 'le lactose',
    milk: 'le lait et tous les produits laitiers',
    egg: 'les œufs',
    nuts: 'les fruits à coque',
    peanuts: 'les arachides et l’huile d’arachide',
    soy: 'le soja',
    sesame: 'le sésame et l’huile de sésame',
    fish: 'le poisson, le fumet et la sauce de poisson',
    shellfish: 'les crustacés et les mollusques',
    meat: 'la viande, la volaille et le bouillon de viande',
    pork: 'le porc et le saindoux',
  },
  questions: [
    'Préparez-vous les plats sans gluten dans un espace séparé ?',
    'Avez-vous une friteuse réservée aux aliments sans gluten ?',
    'Faites-vous cuire les pâtes sans gluten dans une eau à part ?',
  ],
  ask: 'Quels plats pouvez-vous préparer ainsi ? En cas de doute, dites-le-moi, s’il vous plaît. Merci !',
};
