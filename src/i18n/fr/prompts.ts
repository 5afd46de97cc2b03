import type { Catalogue } from '../catalogue';

export const prompts: Catalogue['prompts'] = {
  camera: 'L’appareil photo prend les photos et les vidéos que tu ajoutes à une capsule.',
  microphone: 'Le micro enregistre tes notes vocales et le son de tes vidéos.',
  choosePhotos: 'Seules les photos et les vidéos que tu choisis sont ajoutées à une capsule.',
  savePhotos: 'Une photo ou une vidéo n’est enregistrée dans ta photothèque qu’à ta demande.',
  localNetwork: 'L’app peut ainsi joindre ton serveur de capsules s’il se trouve sur ce réseau.',
};
