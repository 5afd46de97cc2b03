import type { Catalogue } from '../catalogue';

export const prompts: Catalogue['prompts'] = {
  camera: 'La cámara toma las fotos y los vídeos que añades a una cápsula.',
  microphone: 'El micrófono graba tus notas de voz y el sonido de tus vídeos.',
  choosePhotos: 'Solo se añaden a una cápsula las fotos y los vídeos que elijas.',
  savePhotos: 'Una foto o un vídeo solo se guarda en tu fototeca cuando lo pides.',
  localNetwork: 'Así la app puede llegar a tu servidor de cápsulas si está en esta red.',
};
