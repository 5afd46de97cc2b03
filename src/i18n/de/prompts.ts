import type { Catalogue } from '../catalogue';

export const prompts: Catalogue['prompts'] = {
  camera: 'Mit der Kamera nimmst du Fotos und Videos für eine Kapsel auf.',
  microphone: 'Das Mikrofon nimmt deine Sprachnotizen und den Ton deiner Videos auf.',
  choosePhotos: 'Nur die Fotos und Videos, die du auswählst, kommen in eine Kapsel.',
  savePhotos: 'Ein Foto oder Video wird nur auf deinen Wunsch in deiner Mediathek gesichert.',
  localNetwork: 'So erreicht die App deinen Kapsel-Server, wenn er in diesem Netzwerk steht.',
};
