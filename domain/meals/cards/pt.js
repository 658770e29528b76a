export default {
  headlines: {
    me: 'Tenho doença celíaca. Não posso comer glúten.',
    child: 'O meu filho / a minha filha tem doença celíaca e não pode comer glúten.',
    partner: 'A pessoa que está comigo tem doença celíaca e não pode comer glúten.',
  },
  avoid:
    'A comida não pode conter trigo, farinha de trigo, cevada, centeio, espelta nem aveia comum. Até uma migalha faz mal.',
  crossContact:
    'Por favor, preparem esta refeição separadamente, com mãos, panelas e utensílios limpos. Não usem óleo nem água onde tenham sido preparados alimentos com glúten.',
  traps:
    'Também há glúten em alheira, farinheira, açorda, migas, pão ralado (farinha de rosca), cerveja e molho de soja.',
  trapsInEnglish: 'Gluten is also in alheira and farinheira sausages, açorda, migas, breadcrumbs, beer and soy sauce.',
  alsoAvoid: 'Por favor, evitem também:',
  foods: {
    lactose: 'lactose',
    milk: 'leite e todos os laticínios',
    egg: 'ovos',
    nuts: 'nozes, amêndoas, castanhas e semelhantes',
    peanuts: 'amendoim e óleo de amendoim',
    soy: 'soja',
    sesame: 'sésamo (gergelim) e o seu óleo',
    fish: 'peixe, caldo de peixe e molho de peixe',
    shellfish: 'crustáceos e moluscos',
    meat: 'carne, aves e caldo de carne',
    pork: 'carne de porco e banha',
  },
  questions: [
    'Preparam a comida sem glúten numa área separada?',
    'Têm uma fritadeira separada para alimentos sem glúten?',
    'Cozinham a massa sem glúten em água separada?',
  ],
  ask: 'Que pratos podem preparar assim? Se não tiverem certeza, por favor, digam-me. Agradeço muito!',
};
