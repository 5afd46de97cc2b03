import type { Catalogue } from '../catalogue';

export const prompts: Catalogue['prompts'] = {
  camera: 'Kamera, kapsüle eklediğin fotoğraf ve videoları çekmek için kullanılır.',
  microphone: 'Mikrofon, sesli notlarını ve videolarının sesini kaydetmek için kullanılır.',
  choosePhotos: 'Kapsüle yalnızca seçtiğin fotoğraf ve videolar eklenir.',
  savePhotos: 'Bir fotoğraf veya video arşivine yalnızca sen istediğinde kaydedilir.',
  localNetwork: 'Kapsül sunucun bu ağdaysa uygulama ona bu izinle ulaşır.',
};
