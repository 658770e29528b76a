/** The server holds only photos that are backed up; the other states exist on the phone. */
export const presentPhoto = (photo) => ({ ...photo, backupState: 'backed_up' });

export const presentReel = ({ mediaKey, storyboard, ...reel }) => ({
  ...reel,
  photoIds: JSON.parse(storyboard).slides.map((slide) => slide.photoId),
  videoKey: reel.state === 'ready' ? mediaKey : null,
});
