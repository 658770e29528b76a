export default [
  { name: 'Explore', path: 'explore', tab: true, load: () => import('./ExploreScreen') },
  { name: 'Place', path: 'places/:placeId', load: () => import('./PlaceScreen') },
  { name: 'TruckStop', path: 'truck-stops/:truckStopId', load: () => import('./TruckStopScreen') },
  { name: 'SavedPlaces', path: 'saved', load: () => import('./SavedPlacesScreen') },
  {
    name: 'SubmitPlace',
    path: 'submit',
    parse: { lat: Number, lng: Number },
    load: () => import('./SubmitPlaceScreen'),
  },
];
