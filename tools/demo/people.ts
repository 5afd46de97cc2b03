export const DEMO_PASSWORD = 'time capsule';

/** The phrases are public BIP-39 test vectors, so they protect nothing. */
export const DEMO_PEOPLE = [
  {
    name: 'Maya',
    role: 'owner',
    phrase: 'legal winner thank year wave sausage worth useful legal winner thank yellow',
  },
  {
    name: 'Jonas',
    role: 'owner',
    phrase: 'letter advice cage absurd amount doctor acoustic avoid letter advice cage above',
  },
  {
    name: 'Ayşe',
    role: 'contributor',
    phrase: 'ozone drill grab fiber curtain grace pudding thank cruise elder eight picnic',
  },
  {
    name: 'Pablo',
    role: 'viewer',
    phrase: 'scheme spot photo card baby mountain device kick cradle pact join borrow',
  },
] as const;

export const emailOf = (name: string) =>
  `${name.normalize('NFD').replace(/\W/g, '').toLowerCase()}@demo.test`;
