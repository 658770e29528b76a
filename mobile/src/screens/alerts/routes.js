export default [
  { name: 'Alerts', path: 'alerts', tab: true, load: () => import('./AlertsScreen') },
  { name: 'AlertSettings', path: 'alert-settings', load: () => import('./AlertSettingsScreen') },
  { name: 'FollowCity', path: 'follow', load: () => import('./FollowCityScreen') },
  { name: 'City', path: 'cities/:cityId', load: () => import('../events/CityScreen') },
  { name: 'Event', path: 'events/:eventId', load: () => import('../events/EventScreen') },
  {
    name: 'EventEditor',
    path: 'event-editor',
    parse: { lat: Number, lng: Number },
    load: () => import('../events/EventEditorScreen'),
  },
];
