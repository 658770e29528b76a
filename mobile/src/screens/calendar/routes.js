export default [
  {
    name: 'CalendarImport',
    path: 'trips/:tripId/calendar',
    load: () => import('../trips/calendar/CalendarImportScreen'),
  },
];
