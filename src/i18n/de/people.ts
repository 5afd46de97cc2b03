import type { Catalogue } from '../catalogue';

export const people: Catalogue['people'] = {
  role: {
    owner: 'Gastgeber',
    contributor: 'Mitwirkende Person',
    viewer: 'Gast',
  },
  can: {
    owner: 'Leitet die Kapsel mit, fügt Erinnerungen hinzu und prüft sie',
    contributor: 'Fügt Erinnerungen hinzu und sieht bis zur Öffnung nur die eigenen',
    viewer: 'Schaut nur zu, sobald die Kapsel offen ist',
  },
  roleLabel: 'Rolle',
  showAll: 'Alle %{count} anzeigen',
  requests: {
    title: 'Anfragen',
    none: 'Niemand wartet auf Einlass.',
    admit: 'Aufnehmen',
    decline: 'Ablehnen',
    admitName: '%{name} aufnehmen',
    declineName: '%{name} ablehnen',
    admitted: '%{name} ist dabei',
    declined: 'Anfrage abgelehnt',
  },
  members: {
    title: 'Mitglieder',
    saved: 'Rolle gespeichert',
    remove: 'Aus der Kapsel entfernen',
    removeTitle: '%{name} entfernen?',
    removeMessage: 'Die Person verliert den Zugang zu dieser Kapsel. Ihre Erinnerungen bleiben.',
    removed: '%{name} wurde entfernt',
  },
  block: {
    action: 'Blockieren',
    name: '%{name} blockieren',
    title: '%{name} blockieren?',
    message:
      'Die Person wird aus allen Kapseln entfernt, in denen du Gastgeber bist, und kann dort nicht mehr anfragen. In den Einstellungen kannst du das aufheben.',
    done: '%{name} ist blockiert',
  },
  invitations: {
    openTitle: 'Offene Einladungen',
    noneOpen: 'Gerade keine. Mit jeder Einladung kann eine Person anfragen.',
    closedTitle: 'Geschlossene Einladungen',
    noneClosed: 'Benutzte, widerrufene und abgelaufene stehen hier.',
    state: {
      open: 'Läuft %{when} ab',
      used: 'Benutzt von %{name}',
      revoked: 'Widerrufen',
      expired: 'Abgelaufen',
    },
    wrongPins: { one: '%{count} falsche PIN', other: '%{count} falsche PINs' },
    invite: 'Einladen',
    inviteTitle: 'Jemanden einladen',
    create: 'Einladung erstellen',
    title: 'Einladung',
    advice: 'Für eine Person. Schicke Link und PIN möglichst getrennt.',
    copyLink: 'Link kopieren',
    copyPin: 'PIN kopieren',
    copyQr: 'QR-Code kopieren',
    copied: {
      link: 'Link kopiert',
      pin: 'PIN kopiert',
      qr: 'QR-Code kopiert',
    },
    copyFailed: 'Kopieren ist hier nicht erlaubt. Markiere stattdessen den Text.',
    revoke: 'Einladung widerrufen',
    revokeTitle: 'Diese Einladung widerrufen?',
    revokeMessage: 'Link und PIN funktionieren dann nicht mehr.',
    revoked: 'Einladung widerrufen',
  },
  join: {
    title: 'Einer Kapsel beitreten',
    pasteIntro: 'Füge den Link ein, den du bekommen hast. Die ganze Nachricht geht auch.',
    link: 'Einladungslink',
    invited: 'Du bist eingeladen',
    accountIntro:
      'Jemand möchte dich in seiner Zeitkapsel haben. Du brauchst zuerst ein Konto; die Einladung wartet auf dich.',
    openInApp: 'In der Handy-App öffnen',
    pinIntro: 'Gib die vier Ziffern ein, die zu deiner Einladung gehören.',
    pin: 'PIN',
    pinHint: 'Nach %{count} Fehlversuchen verfällt die Einladung.',
    ask: 'Beitritt anfragen',
    refusedTitle: 'Diese Einladung gilt nicht',
    askForAnother: 'Bitte die Person, die dich eingeladen hat, um eine neue.',
    useAnother: 'Andere Einladung verwenden',
    waitingIntro:
      'Deine Anfrage ist da. Sobald ein Gastgeber antwortet, geht es hier weiter. Du kannst die Seite bis dahin schließen.',
    declinedTitle: 'Deine Anfrage wurde abgelehnt',
    server: {
      title: 'Einladung von einem anderen Server',
      switchIntro:
        'Diese Kapsel liegt auf dem Server unten. Mach nur weiter, wenn du der einladenden Person vertraust: Du meldest dich dort an.',
      signedInIntro:
        'Du bist bei %{current} angemeldet, und dein Konto bleibt dort. Öffne die Einladung im Browser, oder melde dich in den Einstellungen ab und öffne sie erneut.',
      use: 'Diesen Server verwenden',
      openThere: 'Dort öffnen',
      webIntro:
        'Diese Kapsel liegt auf dem Server unten, der eigene Konten hat. Mach nur weiter, wenn du der einladenden Person vertraust.',
    },
  },
};
