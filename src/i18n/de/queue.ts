import type { Catalogue } from '../catalogue';

export const queue: Catalogue['queue'] = {
  title: 'Postausgang',
  emptyTitle: 'Alles ist angekommen',
  emptyMessage: 'Erinnerungen warten hier verschlüsselt, bis sie ihre Kapsel erreicht haben.',
  onTheWay: 'Unterwegs',
  unsentEdits: 'Nicht gesendete Änderungen',
  banner: {
    sending: {
      one: '%{count} Erinnerung wird gesendet',
      other: '%{count} Erinnerungen werden gesendet',
    },
    waiting: {
      one: '%{count} Erinnerung wartet aufs Senden',
      other: '%{count} Erinnerungen warten aufs Senden',
    },
    undelivered: {
      one: '%{count} Erinnerung wurde nicht zugestellt',
      other: '%{count} Erinnerungen wurden nicht zugestellt',
    },
    decide: 'Entscheide, wie es weitergeht',
  },
  status: {
    queued: 'In der Warteschlange',
    offline: 'Wartet auf eine Verbindung',
    retrying: 'Wird automatisch erneut versucht',
    sending: 'Wird gesendet',
    undelivered: 'Nicht zugestellt',
    damaged: 'Beschädigter Eintrag',
  },
  damaged:
    'Der Eintrag dieser Erinnerung ist auf diesem Gerät beschädigt und lässt sich nicht senden. Deine anderen Erinnerungen sind nicht betroffen.',
  removedFromCapsule: 'Du gehörst nicht mehr zu dieser Kapsel, oder sie wurde gelöscht.',
  progress: '%{sent} von %{total}',
  safe: 'Sie liegt sicher und verschlüsselt auf diesem Gerät, bis sie angekommen ist.',
  retry: 'Jetzt erneut versuchen',
  cancel: 'Senden abbrechen',
  cancelTitle: 'Das Senden abbrechen?',
  discardTitle: 'Diese Erinnerung verwerfen?',
  discardMessage: 'Sie hat keine Kapsel erreicht und wird endgültig aus der App gelöscht.',
  keep: 'Behalten',
  save: 'Auf dem Gerät speichern',
  redirect: 'An eine andere Kapsel senden',
  redirectAll: 'Alle %{count} an eine andere Kapsel senden',
  noOtherCapsule: 'Gerade nimmt keine andere Kapsel das von dir an.',
  redirected: 'Auf dem Weg zu „%{title}“',
  saved: 'Auf diesem Gerät gespeichert',
};
