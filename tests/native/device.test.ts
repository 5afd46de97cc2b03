import NetInfo from '@react-native-community/netinfo';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';

import { connectivity } from '@/platform/device/connectivity.native';
import { files, storedFile } from '@/platform/device/files.native';
import { saveFile } from '@/platform/exportFile';
import { sweepTempFiles, tempFileFromStream } from '@/platform/tempFiles';

import { photoOf, seededBytes } from '../../tools/support/sampleMemories';
import { startPhoneWorld } from './support/phoneWorld';

let world;
beforeAll(async () => void (world = await startPhoneWorld()));
afterAll(() => world.close());

test('a memory staged and sent by the phone reaches another person byte for byte', async () => {
  const [owner, guest] = [await world.person('Olga'), await world.person('Gus')];
  const capsuleId = await owner.createCapsule();
  await owner.bringIn(capsuleId, guest);
  const phone = await world.signInPhone(guest);
  const full = seededBytes(1, 2_500_000);

  const { memoryId } = await phone.staging.stage(photoOf(full));
  const notes = { caption: 'Hi', placeName: '', takenDay: '2020-02-02', taggedUserIds: [] };
  await phone.queue.add({ memoryId, capsuleId, notes, isSurprise: false });
  await phone.queue.drain();

  expect((await owner.memories(capsuleId)).map(({ id }) => id)).toEqual([memoryId]);
  expect(Buffer.from(await owner.client.media.bytes(memoryId, 'full')).equals(full)).toBe(true);
  expect(await phone.vault.list('staged')).toEqual([]);
});

test('a write that a crash cut short leaves the old file or the new one, never a mix', async () => {
  await files.write('crash/record', Uint8Array.of(1));
  storedFile('crash/record~partial').write(Uint8Array.of(9));
  expect([...(await files.read('crash/record'))]).toEqual([1]);

  storedFile('crash/record~whole').write(Uint8Array.of(2));
  storedFile('crash/record').delete();
  expect(await files.list('crash')).toEqual(['record']);
  expect([...(await files.read('crash/record'))]).toEqual([2]);
});

test('the network is probed at our own server, and its changes are heard', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(`${world.url}/health`);
  const [report] = NetInfo.addEventListener.mock.lastCall;
  const heard = [];
  const stop = connectivity.watch((isOnline) => heard.push(isOnline));
  for (const isConnected of [null, false, false, true]) report({ isConnected });
  stop();
  expect(heard).toEqual([false, true]);
});

test('plaintext left by a player or recorder is swept at launch', async () => {
  const { uri } = await tempFileFromStream([Uint8Array.of(1), Uint8Array.of(2)], {
    fileName: 'a.mp4',
  });
  expect([...new File(uri).bytesSync()]).toEqual([1, 2]);
  const recording = new File(Paths.cache, 'Audio', 'recording.m4a');
  recording.create({ intermediates: true });

  sweepTempFiles();
  expect([new File(uri).exists, recording.exists]).toEqual([false, false]);
});

test('the photo library is written only with leave, and never read', async () => {
  const photo = { uri: 'file:///a.jpg', fileName: 'a.jpg', mimeType: 'image/jpeg' };
  requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await saveFile(photo)).toBe('denied');
  expect(Asset.create).not.toHaveBeenCalled();

  expect(await saveFile(photo)).toBe('done');
  expect(requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith(photo.uri);
});
