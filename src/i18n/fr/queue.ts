import type { Catalogue } from '../catalogue';

export const queue: Catalogue['queue'] = {
  title: "Boîte d'envoi",
  emptyTitle: 'Tout est arrivé',
  emptyMessage: "Les souvenirs attendent ici, chiffrés, jusqu'à leur arrivée dans la capsule.",
  onTheWay: 'En route',
  unsentEdits: 'Modifications non envoyées',
  banner: {
    sending: {
      one: 'Envoi de %{count} souvenir',
      other: 'Envoi de %{count} souvenirs',
    },
    waiting: {
      one: '%{count} souvenir attend son envoi',
      other: '%{count} souvenirs attendent leur envoi',
    },
    undelivered: {
      one: "%{count} souvenir n'a pas été remis",
      other: "%{count} souvenirs n'ont pas été remis",
    },
    decide: 'Choisis la suite',
  },
  status: {
    queued: "En file d'attente",
    offline: 'En attente de connexion',
    retrying: 'Nouvel essai automatique',
    sending: 'Envoi en cours',
    undelivered: 'Non remis',
    damaged: 'Élément endommagé',
  },
  damaged:
    'Ce souvenir est endommagé sur cet appareil et ne peut pas être envoyé. Tes autres souvenirs ne sont pas touchés.',
  removedFromCapsule: 'Tu ne fais plus partie de cette capsule, ou elle a été supprimée.',
  progress: '%{sent} sur %{total}',
  safe: "Il reste en sécurité, chiffré, sur cet appareil jusqu'à son arrivée.",
  retry: 'Réessayer maintenant',
  cancel: "Annuler l'envoi",
  cancelTitle: 'Annuler cet envoi ?',
  discardTitle: 'Supprimer ce souvenir ?',
  discardMessage: "Il n'est arrivé dans aucune capsule et sera supprimé de l'app pour de bon.",
  keep: 'Le garder',
  save: "Enregistrer sur l'appareil",
  redirect: 'Envoyer à une autre capsule',
  redirectAll: 'Envoyer les %{count} à une autre capsule',
  noOtherCapsule: "Aucune autre capsule ne peut le recevoir pour l'instant.",
  redirected: 'En route vers « %{title} »',
  saved: 'Enregistré sur cet appareil',
};
