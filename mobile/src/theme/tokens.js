export const PALETTES = {
  light: {
    page: '#F8F9FA',
    card: '#FFFFFF',
    text: '#2E2E2E',
    muted: '#5F676E',
    line: '#E3E7EA',
    fieldLine: '#8E979F',
    accent: '#8BC34A',
    action: '#3F7A1E',
    onAction: '#FFFFFF',
    actionTint: '#F1F8E9',
    brown: '#7B4626',
    onBrown: '#FFFFFF',
    brownTint: '#F5EDE8',
    danger: '#B80F2A',
    dangerTint: '#FDEEF0',
    warning: '#855400',
    warningTint: '#FFF5DF',
    scrim: 'rgba(20, 24, 16, 0.45)',
    shadow: 'rgba(79, 130, 35, 0.12)',
  },
  dark: {
    page: '#0F0F0F',
    card: '#1C1C1E',
    text: '#F2F2F7',
    muted: '#A5A5AC',
    line: '#313134',
    fieldLine: '#6E6E75',
    accent: '#8BC34A',
    action: '#8BC34A',
    onAction: '#12200A',
    actionTint: '#1F2F14',
    brown: '#D9A57E',
    onBrown: '#26160B',
    brownTint: '#2E2218',
    danger: '#FF8A84',
    dangerTint: '#381A1A',
    warning: '#F5C759',
    warningTint: '#332A12',
    scrim: 'rgba(0, 0, 0, 0.65)',
    shadow: 'rgba(0, 0, 0, 0.45)',
  },
};

export { ON_STOP_COLOR, STOP_COLORS } from '../../../domain/places/stopColors.js';

export const STOP_ICON_NAMES = {
  restaurant: 'utensils',
  grocery: 'shopping-basket',
  event: 'ticket',
  lodging: 'bed-double',
  parking: 'square-parking',
  food_truck: 'truck',
  activity: 'landmark',
  other: 'map-pin',
  transport: 'train-front',
};

/** A journey's pins have the icon of its mode. */
export const MODE_ICON_NAMES = { flight: 'plane', train: 'train-front', bus: 'bus', ferry: 'ship' };

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const radius = { tile: 14, field: 14, card: 24, pill: 999 };

export const TARGET = 44;
export const COLUMN_WIDTH = 640;
export const NARROW_BELOW = 360;
export const WIDE_FROM = 900;
/** Room to leave at the foot of a tab's screen for the floating bar, above the safe area. */
export const TAB_BAR_CLEARANCE = 96;

/** iOS offers text over three times its size, which leaves a row room for one word. */
export const MAX_TEXT_SCALE = 2;

export const TYPE = {
  title: { fontSize: 29, lineHeight: 35, fontWeight: '900', letterSpacing: -0.4 },
  heading: { fontSize: 19, lineHeight: 25, fontWeight: '800' },
  strong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  meta: { fontSize: 13, lineHeight: 18 },
  kicker: { fontSize: 12, lineHeight: 16, fontWeight: '800', letterSpacing: 0.6, textTransform: 'uppercase' },
};
