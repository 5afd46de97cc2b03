import { DAY } from '@/domain/time';

import { Actor } from '../support/actor';
import { landscapeJpeg, sampleLetter, samplePhoto, sampleVoice } from '../support/sampleMemories';
import { DEMO_PASSWORD, DEMO_PEOPLE, emailOf } from './people';

const PHOTOS = [
  ['The morning before anyone else was up', 'Lake Bled'],
  ['We took the wrong path and it was the better one', 'Julian Alps'],
  ['Last light from the terrace', ''],
  ['The view that Pablo slept through', 'Vršič Pass'],
  ['', ''],
  ['Same hills, ten minutes later', ''],
];

const LETTER = `Dear Maya and Jonas,

By the time you read this, you will have forgotten how it rained at noon and how nobody minded.

I hope you still dance in the kitchen.

With love,
Ayşe`;

async function fillCapsule(people: Actor[], title: string, opensAt: number) {
  const [maya, jonas, ayse] = people;
  const id = await maya.createCapsule({ title, opensAt, cover: await landscapeJpeg(title) });
  for (const [index, guest] of people.entries()) {
    if (guest !== maya) await maya.bringIn(id, guest, DEMO_PEOPLE[index].role);
  }
  const memoryIds = [];
  for (const [index, [caption, placeName]] of PHOTOS.entries()) {
    const author = [ayse, jonas, maya][index % 3];
    memoryIds.push(
      await author.add(id, await samplePhoto(`${title}/${index}`), { caption, placeName }),
    );
    if (index === 2) memoryIds.push(await ayse.add(id, sampleLetter(LETTER, 'garden')));
    if (index === 3)
      memoryIds.push(await jonas.add(id, sampleVoice(title), { caption: 'Our song' }));
  }
  const surprise = sampleLetter(
    'Maya,\n\nI kept the ticket from our first train.\n\nJonas',
    'midnight',
  );
  await jonas.add(id, surprise, { isSurprise: true });
  return { id, memoryIds };
}

/** Makes an open, a sealed and a collecting capsule, through the real client. Gives the people. */
export async function fillDemo(serverUrl: string, clock: { set(epochMs: number): void }) {
  const today = Date.now();
  clock.set(today - 400 * DAY);
  const people = await Promise.all(
    DEMO_PEOPLE.map(({ name, phrase }) =>
      Actor.signUp(serverUrl, name, { email: emailOf(name), password: DEMO_PASSWORD, phrase }),
    ),
  );
  const [maya] = people;

  for (const [title, opensAt] of [
    ['Summer by the lake', today - 2 * DAY],
    ['For Lina at eighteen', today + 6200 * DAY],
  ] as const) {
    const { id, memoryIds } = await fillCapsule(people, title, opensAt);
    await maya.decide(id, memoryIds.slice(0, -1), 'approved');
    await maya.decide(id, memoryIds.slice(-1), 'left_out');
    await maya.client.capsules.seal(id);
  }

  clock.set(today - 3 * DAY);
  const wedding = await fillCapsule(people, 'Our wedding', today + 362 * DAY);
  await maya.decide(wedding.id, wedding.memoryIds.slice(-3), 'approved');
  clock.set(Date.now());
  return people;
}
