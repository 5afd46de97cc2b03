/** What iOS shows when it asks for a permission. Android words its own prompts. */
export const prompts = {
  camera: 'The camera takes the photos and videos that you add to a capsule.',
  microphone: 'The microphone records your voice notes and the sound of your videos.',
  choosePhotos: 'Only the photos and videos that you choose are added to a capsule.',
  savePhotos: 'A photo or video is saved to your library only when you ask for it.',
  localNetwork: 'This lets the app reach your capsule server if it is on this network.',
};
