export default [
  { name: 'Photos', path: 'trips/:tripId/photos', load: () => import('./PhotosScreen') },
  { name: 'Photo', path: 'trips/:tripId/photos/:photoId', load: () => import('./PhotoScreen') },
  { name: 'KeptPhotos', path: 'kept-photos', load: () => import('./KeptPhotosScreen') },
  { name: 'Poster', path: 'trips/:tripId/poster', load: () => import('./PosterScreen') },
  { name: 'Reel', path: 'trips/:tripId/reel', load: () => import('./ReelScreen') },
];
