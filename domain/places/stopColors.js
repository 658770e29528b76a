/** Each carries white text at 4.5:1 or better, in both themes. */
export const STOP_COLORS = {
  restaurant: '#3F7A1E',
  grocery: '#0B7A75',
  event: '#B02E7A',
  lodging: '#5B4BC4',
  parking: '#1F66B5',
  food_truck: '#BF4B0A',
  activity: '#8A5A2B',
  other: '#5F676E',
  transport: '#274C77',
};

export const ON_STOP_COLOR = '#FFFFFF';
