/** OpenStreetMap's `diet:*` keys that a place keeps, besides the gluten one. */
export const DIETS = [
  ...['lactose_free', 'dairy_free', 'egg_free', 'nut_free', 'soy_free'],
  ...['vegan', 'vegetarian', 'pescetarian', 'halal', 'kosher'],
];
