import type { Catalogue } from '../catalogue';

export const queue: Catalogue['queue'] = {
  title: 'Bandeja de salida',
  emptyTitle: 'Todo está entregado',
  emptyMessage: 'Los recuerdos esperan aquí, cifrados, hasta llegar a su cápsula.',
  onTheWay: 'En camino',
  unsentEdits: 'Cambios sin enviar',
  banner: {
    sending: {
      one: 'Enviando %{count} recuerdo',
      other: 'Enviando %{count} recuerdos',
    },
    waiting: {
      one: '%{count} recuerdo espera su envío',
      other: '%{count} recuerdos esperan su envío',
    },
    undelivered: {
      one: '%{count} recuerdo no se entregó',
      other: '%{count} recuerdos no se entregaron',
    },
    decide: 'Elige qué hacer',
  },
  status: {
    queued: 'En cola',
    offline: 'Esperando conexión',
    retrying: 'Se reintentará automáticamente',
    sending: 'Enviando',
    undelivered: 'No entregado',
    damaged: 'Registro dañado',
  },
  damaged:
    'El registro de este recuerdo está dañado en este dispositivo y no se puede enviar. Tus otros recuerdos no se ven afectados.',
  removedFromCapsule: 'Ya no eres miembro de esa cápsula, o se eliminó.',
  progress: '%{sent} de %{total}',
  safe: 'Está a salvo y cifrado en este dispositivo hasta que llegue.',
  retry: 'Reintentar ahora',
  cancel: 'Cancelar el envío',
  cancelTitle: '¿Cancelar este envío?',
  discardTitle: '¿Borrar este recuerdo?',
  discardMessage: 'No ha llegado a ninguna cápsula y se borrará de la app para siempre.',
  keep: 'Conservarlo',
  save: 'Guardar en el dispositivo',
  redirect: 'Enviar a otra cápsula',
  redirectAll: 'Enviar los %{count} a otra cápsula',
  noOtherCapsule: 'Ahora mismo no puedes añadirlo a ninguna otra cápsula.',
  redirected: 'De camino a «%{title}»',
  saved: 'Guardado en este dispositivo',
};
