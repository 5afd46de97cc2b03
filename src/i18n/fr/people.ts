import type { Catalogue } from '../catalogue';

export const people: Catalogue['people'] = {
  role: {
    owner: 'Responsable',
    contributor: 'Contributeur',
    viewer: 'Spectateur',
  },
  can: {
    owner: 'Cogère la capsule, ajoute et examine des souvenirs',
    contributor: "Ajoute des souvenirs et ne voit que les siens avant l'ouverture",
    viewer: 'Regarde seulement, une fois la capsule ouverte',
  },
  roleLabel: 'Rôle',
  showAll: 'Tout afficher (%{count})',
  requests: {
    title: 'Demandes',
    none: "Personne n'attend.",
    admit: 'Admettre',
    decline: 'Refuser',
    admitName: 'Admettre %{name}',
    declineName: 'Refuser %{name}',
    admitted: '%{name} fait partie de la capsule',
    declined: 'Demande refusée',
  },
  members: {
    title: 'Membres',
    saved: 'Rôle enregistré',
    remove: 'Retirer de la capsule',
    removeTitle: 'Retirer %{name} ?',
    removeMessage: "Cette personne perd l'accès à la capsule. Ses souvenirs y restent.",
    removed: 'Tu as retiré %{name}',
  },
  block: {
    action: 'Bloquer',
    name: 'Bloquer %{name}',
    title: 'Bloquer %{name} ?',
    message:
      'Cette personne est retirée de toutes les capsules dont tu es responsable et ne peut plus demander à les rejoindre. Tu peux la débloquer dans les réglages.',
    done: 'Tu as bloqué %{name}',
  },
  invitations: {
    openTitle: 'Invitations ouvertes',
    noneOpen:
      "Aucune pour l'instant. Chaque invitation permet à une personne de demander à rejoindre.",
    closedTitle: 'Invitations closes',
    noneClosed: "Celles qui sont utilisées, révoquées ou expirées s'affichent ici.",
    state: {
      open: 'Expire %{when}',
      used: 'Utilisée par %{name}',
      revoked: 'Révoquée',
      expired: 'Expirée',
    },
    wrongPins: { one: '%{count} code PIN erroné', other: '%{count} codes PIN erronés' },
    invite: 'Inviter',
    inviteTitle: "Inviter quelqu'un",
    create: "Créer l'invitation",
    title: 'Invitation',
    advice: 'Pour une personne. Envoie si possible le lien et le code PIN séparément.',
    copyLink: 'Copier le lien',
    copyPin: 'Copier le code PIN',
    copyQr: 'Copier le code QR',
    copied: {
      link: 'Lien copié',
      pin: 'Code PIN copié',
      qr: 'Code QR copié',
    },
    copyFailed: "La copie n'est pas autorisée ici. Sélectionne plutôt le texte.",
    revoke: "Révoquer l'invitation",
    revokeTitle: 'Révoquer cette invitation ?',
    revokeMessage: 'Son lien et son code PIN ne fonctionneront plus.',
    revoked: 'Invitation révoquée',
  },
  join: {
    title: 'Rejoindre une capsule',
    pasteIntro: 'Colle le lien que tu as reçu. Le message entier convient aussi.',
    link: "Lien d'invitation",
    invited: 'Tu as une invitation',
    accountIntro:
      "Quelqu'un t'attend dans sa capsule temporelle. Il te faut d'abord un compte ; l'invitation t'attendra.",
    openInApp: "Ouvrir dans l'appli mobile",
    pinIntro: 'Saisis les quatre chiffres reçus avec ton invitation.',
    pin: 'Code PIN',
    pinHint: "Après %{count} essais erronés, l'invitation expire.",
    ask: 'Demander à rejoindre',
    refusedTitle: 'Cette invitation est inutilisable',
    askForAnother: "Demandes-en une nouvelle à la personne qui t'a envoyé celle-ci.",
    useAnother: 'Utiliser une autre invitation',
    waitingIntro:
      "Ta demande est envoyée. Cet écran avancera dès qu'un responsable répondra ; tu peux le fermer en attendant.",
    declinedTitle: 'Ta demande a été refusée',
    server: {
      title: "Invitation d'un autre serveur",
      switchIntro:
        "Cette capsule se trouve sur le serveur ci-dessous. Ne continue que si tu fais confiance à l'expéditeur : tu t'y connecteras.",
      signedInIntro:
        "Ta session est ouverte sur %{current} et ton compte y reste. Ouvre l'invitation dans un navigateur, ou déconnecte-toi dans les réglages et rouvre-la.",
      use: 'Utiliser ce serveur',
      openThere: "L'ouvrir là-bas",
      webIntro:
        "Cette capsule se trouve sur le serveur ci-dessous, qui a ses propres comptes. Ne continue que si tu fais confiance à l'expéditeur.",
    },
  },
};
