/** Who can have celiac disease, as the account's owner would say it. */
export const DINERS = ['me', 'child', 'partner'];

/** What a diner can avoid besides gluten. */
export const FOODS = [
  ...['lactose', 'milk', 'egg', 'nuts', 'peanuts', 'soy', 'sesame'],
  ...['fish', 'shellfish', 'meat', 'pork'],
];

export const DEFAULT_DINER = { who: 'me', avoids: [] };
