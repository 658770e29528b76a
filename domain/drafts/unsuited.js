// Well-known sights, and places to eat, that a draft leaves out unless they are among the trip's ideas. The lists are model-compiled.

// The point of going is to eat or drink gluten.
const GLUTEN = [
  ...['Pastéis de Belém', 'Cup Noodles Museum Ikeda', 'Hofbräuhaus', 'Augustiner Bräu'],
  ...['Heineken Experience', 'Guinness Storehouse', 'Sapporo Beer Museum'],
];

const NIGHTLIFE = ['Red Light District', 'Reeperbahn', 'Patpong', 'Walking Street', 'Broadway Theater District'];

// It is reached only through the Vatican Museums, whose visit includes it.
const PART_OF_ANOTHER = ['Sistine Chapel'];

export const UNSUITED_SIGHTS = new Set([...GLUTEN, ...NIGHTLIFE, ...PART_OF_ANOTHER]);

/** A university's or a firm's canteen may be listed, but seldom serves visitors. */
export const isCanteen = ({ name }) => /^mensa\b|\b(kantine|(staff|student|university) canteen)\b/i.test(name);
