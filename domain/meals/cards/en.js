export default {
  headlines: {
    me: 'I have celiac disease. I cannot eat gluten.',
    child: 'My child has celiac disease and cannot eat gluten.',
    partner: 'My partner has celiac disease and cannot eat gluten.',
  },
  avoid:
    'The food must not contain wheat, wheat flour, barley, rye, spelt or ordinary oats. Even a crumb causes illness.',
  crossContact:
    'Please prepare this food separately, with clean hands, pans and utensils. Do not use oil or water in which food with gluten was cooked.',
  traps: 'Gluten is also in soy sauce, malt vinegar, beer, batter, gravy and many stock cubes and sausages.',
  alsoAvoid: 'Please also leave out:',
  foods: {
    lactose: 'lactose',
    milk: 'milk and all dairy products',
    egg: 'eggs',
    nuts: 'tree nuts',
    peanuts: 'peanuts and peanut oil',
    soy: 'soy',
    sesame: 'sesame and sesame oil',
    fish: 'fish, fish stock and fish sauce',
    shellfish: 'crustaceans and molluscs',
    meat: 'meat, poultry and meat stock',
    pork: 'pork and lard',
  },
  questions: [
    'Do you prepare gluten-free food in a separate area?',
    'Do you have a separate fryer for gluten-free food?',
    'Do you boil gluten-free pasta or noodles in separate water?',
  ],
  ask: 'Which dishes can you prepare this way? If you are not sure, please tell me. Thank you!',
};
