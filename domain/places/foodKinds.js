// The kind of food that a row leads with. The codes are OpenStreetMap's `cuisine` values, and our own categories.

/** What a place mainly serves says more than where the recipes are from, so these are looked for first. */
const DISHES = [
  ...['pizza', 'burger', 'sushi', 'ramen', 'noodle', 'pasta', 'sandwich', 'salad', 'kebab', 'chicken', 'steak_house'],
  ...['barbecue', 'seafood', 'fish_and_chips', 'tapas', 'crepe', 'ice_cream', 'cake', 'breakfast'],
];

const CUISINES = [
  ...['italian', 'french', 'spanish', 'portuguese', 'greek', 'german', 'british', 'mediterranean', 'turkish'],
  ...['lebanese', 'indian', 'chinese', 'japanese', 'korean', 'thai', 'vietnamese', 'asian', 'mexican', 'american'],
];

const CATEGORIES = ['cafe', 'bakery', 'supermarket'];

export const FOOD_KINDS = [...DISHES, ...CUISINES, ...CATEGORIES];

/** One of FOOD_KINDS, or null when only the place's type is known. */
export function foodKindOf({ type, category, cuisine }) {
  const served = type === 'grocery' || category === 'bakery' ? [] : (cuisine ?? []);
  const among = (kinds) => served.find((kind) => kinds.includes(kind));
  return among(DISHES) ?? among(CUISINES) ?? (CATEGORIES.includes(category) ? category : null);
}
