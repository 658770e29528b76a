export default {
  headlines: {
    me: 'Tengo enfermedad celíaca. No puedo comer gluten.',
    child: 'Mi hijo / mi hija tiene enfermedad celíaca y no puede comer gluten.',
    partner: 'Mi pareja tiene enfermedad celíaca y no puede comer gluten.',
  },
  avoid:
    'La comida no debe contener trigo, harina de trigo, cebada, centeno, espelta ni avena común. Incluso una miga hace daño.',
  crossContact:
    'Por favor, preparen esta comida por separado, con las manos, las sartenes y los utensilios limpios. No usen aceite ni agua donde se hayan cocinado alimentos con gluten.',
  traps:
    'También hay gluten en los rebozados, las croquetas, el gazpacho con pan, la cerveza, la salsa de soja y algunos embutidos, moles y caldos en cubitos.',
  trapsInEnglish:
    'Gluten is also in batter, croquettes, gazpacho made with bread, beer, soy sauce and some sausages, mole sauces and stock cubes.',
  alsoAvoid: 'Por favor, eviten también:',
  foods: {
    lactose: 'lactosa',
    milk: 'leche y todos los lácteos',
    egg: 'huevo',
    nuts: 'frutos secos (nueces, almendras, etc.)',
    peanuts: 'cacahuete (maní) y su aceite',
    soy: 'soja (soya)',
    sesame: 'sésamo (ajonjolí) y su aceite',
    fish: 'pescado, caldo de pescado y salsa de pescado',
    shellfish: 'crustáceos y moluscos',
    meat: 'carne, aves y caldo de carne',
    pork: 'cerdo y manteca de cerdo',
  },
  questions: [
    '¿Preparan la comida sin gluten en una zona separada?',
    '¿Tienen una freidora aparte para los alimentos sin gluten?',
    '¿Cuecen la pasta sin gluten en agua aparte?',
  ],
  ask: '¿Qué platos pueden preparar así? Si tienen alguna duda, díganmelo, por favor. ¡Gracias!',
};
