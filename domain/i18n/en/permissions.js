// What iOS says when it asks for a permission. mobile/app.config.js puts these in the app's Info.plist.
export default {
  calendar: 'Lists your events within a trip’s dates, so that you can turn them into stops.',
  location: 'Finds gluten-free places and food trucks near you.',
  photos: 'Attaches your photos to the stops that you visited.',
  savePhotos: 'Saves your trip posters, dining cards and photos to your photo library.',
};
