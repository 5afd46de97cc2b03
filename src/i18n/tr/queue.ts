import type { Catalogue } from '../catalogue';

export const queue: Catalogue['queue'] = {
  title: 'Giden kutusu',
  emptyTitle: 'Her şey iletildi',
  emptyMessage: 'Anılar kapsüllerine ulaşana kadar burada şifreli olarak bekler.',
  onTheWay: 'Yolda',
  unsentEdits: 'Gönderilmemiş düzenlemeler',
  banner: {
    sending: {
      one: '%{count} anı gönderiliyor',
      other: '%{count} anı gönderiliyor',
    },
    waiting: {
      one: '%{count} anı gönderilmeyi bekliyor',
      other: '%{count} anı gönderilmeyi bekliyor',
    },
    undelivered: {
      one: '%{count} anı iletilemedi',
      other: '%{count} anı iletilemedi',
    },
    decide: 'Ne olacağını seç',
  },
  status: {
    queued: 'Sırada',
    offline: 'Bağlantı bekleniyor',
    retrying: 'Kendiliğinden yeniden denenecek',
    sending: 'Gönderiliyor',
    undelivered: 'İletilemedi',
    damaged: 'Bozuk kayıt',
  },
  damaged: 'Bu anının cihazdaki kaydı bozulduğu için gönderilemiyor. Diğer anıların etkilenmedi.',
  removedFromCapsule: 'Artık o kapsülün üyesi değilsin ya da kapsül silindi.',
  progress: '%{sent} / %{total}',
  safe: 'Ulaşana kadar bu cihazda şifreli olarak güvende.',
  retry: 'Şimdi yeniden dene',
  cancel: 'Yüklemeyi iptal et',
  cancelTitle: 'Bu yükleme iptal edilsin mi?',
  discardTitle: 'Bu anı silinsin mi?',
  discardMessage: 'Henüz bir kapsüle ulaşmadı ve uygulamadan kalıcı olarak silinecek.',
  keep: 'Vazgeç',
  save: 'Cihaza kaydet',
  redirect: 'Başka bir kapsüle gönder',
  redirectAll: '%{count} anının hepsini başka kapsüle gönder',
  noOtherCapsule: 'Şu anda bunu ekleyebileceğin başka bir kapsül yok.',
  redirected: '“%{title}” kapsülüne gönderiliyor',
  saved: 'Bu cihaza kaydedildi',
};
