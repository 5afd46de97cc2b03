import type { Catalogue } from '../catalogue';

export const queue: Catalogue['queue'] = {
  title: 'Postvak uit',
  emptyTitle: 'Alles is bezorgd',
  emptyMessage: 'Herinneringen wachten hier versleuteld tot ze hun capsule hebben bereikt.',
  onTheWay: 'Onderweg',
  unsentEdits: 'Niet-verstuurde wijzigingen',
  banner: {
    sending: {
      one: '%{count} herinnering versturen',
      other: '%{count} herinneringen versturen',
    },
    waiting: {
      one: '%{count} herinnering wacht op verzending',
      other: '%{count} herinneringen wachten op verzending',
    },
    undelivered: {
      one: '%{count} herinnering is niet bezorgd',
      other: '%{count} herinneringen zijn niet bezorgd',
    },
    decide: 'Kies wat ermee gebeurt',
  },
  status: {
    queued: 'In de wachtrij',
    offline: 'Wacht op verbinding',
    retrying: 'Wordt vanzelf opnieuw geprobeerd',
    sending: 'Wordt verstuurd',
    undelivered: 'Niet bezorgd',
    damaged: 'Beschadigd item',
  },
  damaged:
    'De gegevens van deze herinnering zijn op dit apparaat beschadigd, dus ze kan niet worden verstuurd. Je andere herinneringen zijn in orde.',
  removedFromCapsule: 'Je bent geen lid meer van die capsule, of ze is verwijderd.',
  progress: '%{sent} van %{total}',
  safe: 'Ze staat veilig en versleuteld op dit apparaat tot ze is aangekomen.',
  retry: 'Nu opnieuw proberen',
  cancel: 'Upload annuleren',
  cancelTitle: 'Deze upload annuleren?',
  discardTitle: 'Deze herinnering weggooien?',
  discardMessage: 'Ze heeft geen capsule bereikt en wordt voorgoed uit de app verwijderd.',
  keep: 'Bewaren',
  save: 'Op apparaat opslaan',
  redirect: 'Naar een andere capsule sturen',
  redirectAll: 'Alle %{count} naar een andere capsule sturen',
  noOtherCapsule: 'Geen andere capsule neemt dit nu van je aan.',
  redirected: 'Onderweg naar ‘%{title}’',
  saved: 'Op dit apparaat opgeslagen',
};
