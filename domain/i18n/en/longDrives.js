export default {
  title: 'Food on this drive',
  open: 'Food on this drive, to {{to}}',
  ends: '{{from}} to {{to}}',
  noRoute:
    'No route is known, so these places are within {{width}} of the straight line. The road may go another way, and is longer.',
  routed: 'The best few places of each stretch, within {{width}} of the route.',
  detours: 'Detours are in a straight line, there and back.',
  gapTitle: 'Longest stretch with no listed place: {{length}}',
  gapTitle_straight: 'Longest stretch with no listed place: {{length}} in a straight line',
  gap: 'From {{from}} to {{to}}.',
  pack: 'Pack food for it.',
  noneTitle: 'No listed place on this drive',
  none: 'Pack food for all of it. There may be places that nobody has listed here yet.',
  atStart: 'At the start',
  along: 'After {{distance}}',
  saved: 'Saved on this phone. Connect to check for changes.',
  added: '{{name}} added to the drive.',
};
