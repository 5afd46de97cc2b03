import type { Catalogue } from '../catalogue';

export const people: Catalogue['people'] = {
  role: {
    owner: 'Responsable',
    contributor: 'Colaborador',
    viewer: 'Espectador',
  },
  can: {
    owner: 'Cogestiona la cápsula, añade y revisa recuerdos',
    contributor: 'Añade recuerdos y solo ve los suyos hasta la apertura',
    viewer: 'Solo mira, cuando se abre la cápsula',
  },
  roleLabel: 'Rol',
  showAll: 'Ver los %{count}',
  requests: {
    title: 'Solicitudes',
    none: 'Nadie espera para unirse.',
    admit: 'Admitir',
    decline: 'Rechazar',
    admitName: 'Admitir a %{name}',
    declineName: 'Rechazar a %{name}',
    admitted: '%{name} ya está dentro',
    declined: 'Solicitud rechazada',
  },
  members: {
    title: 'Miembros',
    saved: 'Rol guardado',
    remove: 'Quitar de la cápsula',
    removeTitle: '¿Quitar a %{name}?',
    removeMessage: 'Perderá el acceso a esta cápsula. Los recuerdos que añadió se quedan.',
    removed: 'Has quitado a %{name}',
  },
  block: {
    action: 'Bloquear',
    name: 'Bloquear a %{name}',
    title: '¿Bloquear a %{name}?',
    message:
      'Saldrá de todas las cápsulas de las que eres responsable y no podrá pedir unirse. Puedes desbloquear en Ajustes.',
    done: 'Has bloqueado a %{name}',
  },
  invitations: {
    openTitle: 'Invitaciones abiertas',
    noneOpen: 'Ninguna por ahora. Cada invitación sirve para que una persona pida unirse.',
    closedTitle: 'Invitaciones cerradas',
    noneClosed: 'Aquí aparecen las usadas, revocadas y caducadas.',
    state: {
      open: 'Caduca %{when}',
      used: 'Usada por %{name}',
      revoked: 'Revocada',
      expired: 'Caducada',
    },
    wrongPins: { one: '%{count} PIN incorrecto', other: '%{count} PIN incorrectos' },
    invite: 'Invitar',
    inviteTitle: 'Invitar a alguien',
    create: 'Crear invitación',
    title: 'Invitación',
    advice: 'Para una persona. Si puedes, envía el enlace y el PIN por separado.',
    copyLink: 'Copiar enlace',
    copyPin: 'Copiar PIN',
    copyQr: 'Copiar código QR',
    copied: {
      link: 'Enlace copiado',
      pin: 'PIN copiado',
      qr: 'Código QR copiado',
    },
    copyFailed: 'Aquí no se permite copiar. Selecciona el texto.',
    revoke: 'Revocar invitación',
    revokeTitle: '¿Revocar esta invitación?',
    revokeMessage: 'Su enlace y su PIN dejarán de funcionar.',
    revoked: 'Invitación revocada',
  },
  join: {
    title: 'Únete a una cápsula',
    pasteIntro: 'Pega el enlace que te enviaron. Vale el mensaje entero.',
    link: 'Enlace de invitación',
    invited: 'Tienes una invitación',
    accountIntro:
      'Alguien te quiere en su cápsula del tiempo. Primero necesitas una cuenta; la invitación te esperará.',
    openInApp: 'Abrir en la app del móvil',
    pinIntro: 'Escribe los cuatro dígitos que venían con tu invitación.',
    pin: 'PIN',
    pinHint: 'Tras %{count} intentos fallidos la invitación caduca.',
    ask: 'Pedir unirme',
    refusedTitle: 'Esta invitación no sirve',
    askForAnother: 'Pide una nueva a quien te invitó.',
    useAnother: 'Usar otra invitación',
    waitingIntro:
      'Tu solicitud ha llegado. Esta pantalla avanzará cuando responda un responsable; mientras, puedes cerrarla.',
    declinedTitle: 'Tu solicitud fue rechazada',
    server: {
      title: 'Invitación de otro servidor',
      switchIntro:
        'Esta cápsula está en el servidor de abajo. Sigue solo si confías en quien te invitó: iniciarás sesión allí.',
      signedInIntro:
        'Tu sesión está en %{current} y tu cuenta se queda allí. Abre la invitación en un navegador, o cierra sesión en Ajustes y ábrela de nuevo.',
      use: 'Usar este servidor',
      openThere: 'Abrirla allí',
      webIntro:
        'Esta cápsula está en el servidor de abajo, que tiene sus propias cuentas. Sigue solo si confías en quien te invitó.',
    },
  },
};
