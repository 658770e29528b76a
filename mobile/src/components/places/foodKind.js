import { foodKindOf } from '../../../../domain/places/foodKinds.js';
import { i18n } from '../../i18n';
import {
  Beef,
  CakeSlice,
  Coffee,
  CookingPot,
  Croissant,
  Drumstick,
  EggFried,
  Fish,
  Hamburger,
  IceCreamCone,
  Pizza,
  Salad,
  Sandwich,
  ShoppingBasket,
  Soup,
} from '../../theme/icons';

const ICONS = {
  pizza: Pizza,
  burger: Hamburger,
  sushi: Fish,
  ramen: Soup,
  noodle: Soup,
  sandwich: Sandwich,
  salad: Salad,
  kebab: Sandwich,
  chicken: Drumstick,
  steak_house: Beef,
  barbecue: Beef,
  seafood: Fish,
  fish_and_chips: Fish,
  ice_cream: IceCreamCone,
  cake: CakeSlice,
  breakfast: EggFried,
  indian: CookingPot,
  chinese: Soup,
  japanese: Soup,
  korean: Soup,
  thai: Soup,
  vietnamese: Soup,
  asian: Soup,
  cafe: Coffee,
  bakery: Croissant,
  supermarket: ShoppingBasket,
};

/** Undefined for a kind that has only the knife and fork. */
export const iconOfKind = (kind) => ICONS[kind];

export const kindName = (kind) => i18n.t(`eatNow.kinds.${kind}`);

/** What a place serves, or else its type. */
export function kindText(place) {
  const kind = foodKindOf(place);
  return kind ? kindName(kind) : i18n.t(`common.stopTypes.${place.type ?? 'other'}`);
}
