// A list rarely says what its places are, but many a name does. The words are model-compiled.
import { foldText } from '../text.js';

const anyOf = (words) => new RegExp(`\\b(?:${words.trim().split(/,\s*/).join('|')})\\b`);

// The first that fits wins: a pizza class is no restaurant, and a hotel's restaurant is no lodging.
const KINDS = [
  [null, anyOf('museums?, museo, musee, tours?, class, course, workshop, hotel de ville, hotel des, hotel dieu')],
  [
    'restaurant',
    anyOf(`restaurante?, ristorante, trattoria, osteria, pizzeria, bistrot?, brasserie, taverna, taberna, tapas, diner,
      gasthaus, wirtshaus, creperie, steakhouse, pizza, burgers?, sushi, ramen, deli, cafe, caffe, coffee, bakery,
      panificio, pasticceria, boulangerie, patisserie, backerei, konditorei, panaderia, pasteleria, padaria, pastelaria,
      gelateria, heladeria`),
  ],
  ['lodging', anyOf('hotel, hostel, hostal, motel, albergo, airbnb, guest ?house, b b')],
];

/** The type of stop that a name such as "Trattoria da Enzo" or "Hotel Artemide" tells of, or null. */
export function typeOfName(name) {
  const folded = foldText(name);
  return KINDS.find(([, words]) => words.test(folded))?.[0] ?? null;
}
