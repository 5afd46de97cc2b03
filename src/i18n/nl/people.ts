import type { Catalogue } from '../catalogue';

export const people: Catalogue['people'] = {
  role: {
    owner: 'Beheerder',
    contributor: 'Bijdrager',
    viewer: 'Kijker',
  },
  can: {
    owner: 'Beheert de capsule mee, voegt herinneringen toe en beoordeelt ze',
    contributor: 'Voegt herinneringen toe en ziet tot de opening alleen de eigen',
    viewer: 'Kijkt alleen, zodra de capsule open is',
  },
  roleLabel: 'Rol',
  showAll: 'Alle %{count} tonen',
  requests: {
    title: 'Verzoeken',
    none: 'Niemand wacht om mee te doen.',
    admit: 'Toelaten',
    decline: 'Weigeren',
    admitName: '%{name} toelaten',
    declineName: '%{name} weigeren',
    admitted: '%{name} doet mee',
    declined: 'Verzoek geweigerd',
  },
  members: {
    title: 'Leden',
    saved: 'Rol opgeslagen',
    remove: 'Uit de capsule verwijderen',
    removeTitle: '%{name} verwijderen?',
    removeMessage: 'Die persoon heeft dan geen toegang meer. De toegevoegde herinneringen blijven.',
    removed: '%{name} is verwijderd',
  },
  block: {
    action: 'Blokkeren',
    name: '%{name} blokkeren',
    title: '%{name} blokkeren?',
    message:
      'Die persoon wordt verwijderd uit elke capsule die jij beheert en kan niet meer vragen om mee te doen. Deblokkeren kan in Instellingen.',
    done: '%{name} is geblokkeerd',
  },
  invitations: {
    openTitle: 'Open uitnodigingen',
    noneOpen: 'Nu geen. Met elke uitnodiging kan één persoon vragen om mee te doen.',
    closedTitle: 'Gesloten uitnodigingen',
    noneClosed: 'Gebruikte, ingetrokken en verlopen staan hier.',
    state: {
      open: 'Verloopt %{when}',
      used: 'Gebruikt door %{name}',
      revoked: 'Ingetrokken',
      expired: 'Verlopen',
    },
    wrongPins: { one: '%{count} foute pincode', other: '%{count} foute pincodes' },
    invite: 'Uitnodigen',
    inviteTitle: 'Iemand uitnodigen',
    create: 'Uitnodiging maken',
    title: 'Uitnodiging',
    advice: 'Voor één persoon. Stuur de link en de pincode liefst apart.',
    copyLink: 'Link kopiëren',
    copyPin: 'Pincode kopiëren',
    copyQr: 'QR-code kopiëren',
    copied: {
      link: 'Link gekopieerd',
      pin: 'Pincode gekopieerd',
      qr: 'QR-code gekopieerd',
    },
    copyFailed: 'Kopiëren mag hier niet. Selecteer de tekst zelf.',
    revoke: 'Uitnodiging intrekken',
    revokeTitle: 'Deze uitnodiging intrekken?',
    revokeMessage: 'De link en de pincode werken dan niet meer.',
    revoked: 'Uitnodiging ingetrokken',
  },
  join: {
    title: 'Meedoen met een capsule',
    pasteIntro: 'Plak de link die je hebt gekregen. Het hele bericht mag ook.',
    link: 'Uitnodigingslink',
    invited: 'Je bent uitgenodigd',
    accountIntro:
      'Iemand wil jou in een tijdcapsule. Je hebt eerst een account nodig; de uitnodiging wacht op je.',
    openInApp: 'Openen in de telefoon-app',
    pinIntro: 'Vul de vier cijfers in die bij je uitnodiging horen.',
    pin: 'Pincode',
    pinHint: 'Na %{count} foute pogingen verloopt de uitnodiging.',
    ask: 'Vragen om mee te doen',
    refusedTitle: 'Deze uitnodiging werkt niet',
    askForAnother: 'Vraag degene die je uitnodigde om een nieuwe.',
    useAnother: 'Andere uitnodiging gebruiken',
    waitingIntro:
      'Je verzoek is binnen. Dit scherm gaat verder zodra een beheerder antwoordt; je mag het intussen sluiten.',
    declinedTitle: 'Je verzoek is geweigerd',
    server: {
      title: 'Uitnodiging van een andere server',
      switchIntro:
        'Deze capsule staat op de server hieronder. Ga alleen door als je de afzender vertrouwt: je logt daar in.',
      signedInIntro:
        'Je bent ingelogd bij %{current} en je account blijft daar. Open de uitnodiging in een browser, of log uit in Instellingen en open ze opnieuw.',
      use: 'Deze server gebruiken',
      openThere: 'Daar openen',
      webIntro:
        'Deze capsule staat op de server hieronder, die eigen accounts heeft. Ga alleen door als je de afzender vertrouwt.',
    },
  },
};
