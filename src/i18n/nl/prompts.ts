import type { Catalogue } from '../catalogue';

export const prompts: Catalogue['prompts'] = {
  camera: 'Met de camera maak je foto’s en video’s voor een capsule.',
  microphone: 'De microfoon neemt je spraakberichten en het geluid van je video’s op.',
  choosePhotos: 'Alleen de foto’s en video’s die je kiest, gaan in een capsule.',
  savePhotos: 'Een foto of video wordt alleen in je bibliotheek bewaard als je daarom vraagt.',
  localNetwork: 'Zo bereikt de app je capsuleserver als die in dit netwerk staat.',
};
