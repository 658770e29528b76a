export default {
  addToDay: 'Add to day {{number}}',
  label: 'Map',
  nearby: {
    title: 'Nearby',
    label: 'Show listed places and sights nearby',
    none: 'No gluten-free places are listed in this part of the map.',
    unreachable: 'No listed places are saved for this part of the map. They need a connection.',
  },
  loading: 'Loading the map',
  unavailable: 'The map needs a connection the first time. It will appear when you are back online.',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  fit: 'Recentre the map',
  // The page puts the number in place of #.
  cluster: '# pins here. Zoom in',
  credit: '© OpenStreetMap contributors · GeoNames',
  noStreets: 'No street map for this area',
  streetsUnreachable: 'No street map saved for this area',
  offline: {
    checking: 'Checking the offline map',
    saving: 'Saving the map for offline use, {{percent}}%',
    waiting: 'Plan saved offline. The map needs a connection to finish.',
    full: 'Plan saved offline. There is no room left for its map.',
    allStreets: 'Ready offline, with street map',
    someStreets: 'Ready offline. Some stops have no street map.',
    noStreets: 'Ready offline. No street map for this area.',
  },
};
