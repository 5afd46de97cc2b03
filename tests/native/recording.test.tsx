import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState, Linking, Platform } from 'react-native';

import { VideoCapture } from '@/components/video/VideoCapture';
import { VoiceCapture } from '@/components/voice/VoiceCapture';
import { LIMITS } from '@/domain/limits';
import { Problem } from '@/services/problems';

import { makeClip, marksIn } from '../support/clipFiles';
import { cacheFile, camera, microphone, player } from './support/recorders';

/* eslint-disable @typescript-eslint/no-require-imports -- Jest hoists these above any import. */
jest.mock('expo-audio', () => require('./support/recorders').expoAudio());
jest.mock('expo-camera', () => require('./support/recorders').expoCamera());
jest.mock('expo-video', () => require('./support/recorders').expoVideo());
jest.mock('expo-image-manipulator', () => require('./support/recorders').expoImageManipulator());
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible', Current: 'current' },
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
// Jest cannot run `import()`.
jest.mock('@/services/video/loadClipTools', () => ({
  loadClipTools: async () => require('@/services/video/clipTools'),
}));

const PLACE = '+48.8584+002.2945/';

let added;
const onPrepared = jest.fn(async ({ content, parts, takenDay }, fileName) => {
  const full = Buffer.from(await parts.full.read(0, parts.full.size));
  added.push({ content, takenDay, fileName, full, parts: Object.keys(parts).sort() });
});

const readableFiles = () => new Directory(Paths.cache, 'recorders').list();
const expectNoReadableFiles = () => waitFor(() => expect(readableFiles()).toEqual([]));

async function press(name: string) {
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled());
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

async function theOneAdded() {
  await waitFor(() => expect(added).toHaveLength(1));
  await expectNoReadableFiles();
  return added[0];
}

function sendToBackground() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  return act(async () => listener('background'));
}

beforeEach(() => {
  added = [];
  jest.clearAllMocks();
  new Directory(Paths.cache, 'recorders').create({ idempotent: true, intermediates: true });
  Object.assign(microphone, { bytes: Uint8Array.of(1, 2, 3), isBusy: false });
  player.canDraw = true;
});

describe('voice', () => {
  async function recordUpTo(durationMillis: number, clock: string) {
    render(<VoiceCapture onPrepared={onPrepared} />);
    await press('Start recording');
    microphone.recorder.durationMillis = durationMillis;
    await screen.findByText(clock);
  }

  test('records mono AAC with a pause, awake, and leaves no file or open microphone', async () => {
    await recordUpTo(3000, '0:03');
    expect(useKeepAwake).toHaveBeenCalled();
    await press('Pause recording');
    expect(microphone.recorder.isRecording).toBe(false);
    await press('Resume recording');
    await press('Stop recording');

    const { content, full } = await theOneAdded();
    expect(content).toMatchObject({ kind: 'voice', mimeType: 'audio/mp4', durationMs: 3000 });
    expect([...full]).toEqual([1, 2, 3]);
    const codec = Platform.OS === 'ios' ? { outputFormat: 'aac ' } : { audioEncoder: 'aac' };
    expect(microphone.recorder).toMatchObject({
      isReleased: true,
      options: { ...codec, extension: '.m4a', numberOfChannels: 1, isMeteringEnabled: true },
    });
    expect(jest.mocked(setAudioModeAsync).mock.lastCall[0].allowsRecording).toBe(false);
  });

  test.each([
    ['a call', () => microphone.recorder.pause()],
    ['a recorder that fails', () => microphone.recorder.fail()],
    ['the background', sendToBackground],
    ['leaving the screen', () => screen.unmount()],
  ])('%s keeps what was recorded', async (_, interrupt) => {
    await recordUpTo(64_000, '1:04');
    await interrupt();
    expect(await theOneAdded()).toMatchObject({ content: { durationMs: 64_000 } });
  });

  test('stops at five minutes and keeps the recording', async () => {
    await recordUpTo(1000, '0:01');
    microphone.recorder.durationMillis = LIMITS.voiceMs + 40;
    expect((await theOneAdded()).content.durationMs).toBe(LIMITS.voiceMs);
  });

  test('a full device keeps the recording for another try', async () => {
    onPrepared.mockRejectedValueOnce(new Problem('device_full'));
    await recordUpTo(2000, '0:02');
    await press('Stop recording');
    await screen.findByText('Your recording is not saved yet');
    await press('Try again');
    expect([...(await theOneAdded()).full]).toEqual([1, 2, 3]);
  });

  test('a zero-byte result is refused', async () => {
    microphone.bytes = new Uint8Array();
    await recordUpTo(2000, '0:02');
    await press('Stop recording');
    await screen.findByText(/^Nothing was recorded/);
    await expectNoReadableFiles();
    expect(added).toEqual([]);
  });

  test('a microphone that a call is using says so', async () => {
    microphone.isBusy = true;
    render(<VoiceCapture onPrepared={onPrepared} />);
    await press('Start recording');
    await screen.findByText(/^No microphone could be started/);
    expect(microphone.recorder.isReleased).toBe(true);
    await expectNoReadableFiles();
  });

  test('a denial, asked for only on Record, links to the settings', async () => {
    jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false });
    render(<VoiceCapture onPrepared={onPrepared} />);
    expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
    await press('Start recording');
    await press('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(AudioModule.AudioRecorder).not.toHaveBeenCalled();
  });
});

describe('the camera', () => {
  async function openCamera() {
    render(<VideoCapture onPrepared={onPrepared} />);
    await press('Record video');
  }

  test.each([
    ['Stop', () => press('Stop recording')],
    ['Close', () => press('Close the camera')],
    ['the background', sendToBackground],
  ])('asks for 30 seconds of H.264, and %s keeps the clip', async (_, end) => {
    camera.bytes = await makeClip({ seconds: 2, format: 'mov', rotation: 90 });
    await openCamera();
    expect(screen.getByText('0:00 / 0:30')).toBeOnTheScreen();
    await press('Start recording');
    await end();

    expect(camera.options).toEqual({ maxDuration: 30, codec: 'avc1' });
    expect(await theOneAdded()).toMatchObject({
      content: { kind: 'video', width: 64, height: 96, durationMs: 2000 },
      parts: ['full', 'preview', 'thumbnail'],
    });
  });

  test('its own overshoot is cut without a question', async () => {
    camera.bytes = await makeClip({ seconds: 31 });
    await openCamera();
    await press('Start recording');
    await act(async () => camera.finish());
    expect((await theOneAdded()).content.durationMs).toBe(30_000);
  });

  test('closing it before recording adds nothing', async () => {
    await openCamera();
    await press('Close the camera');
    expect(screen.queryByText('0:00 / 0:30')).toBeNull();
    expect(added).toEqual([]);
  });

  test.each([
    ['a zero-byte result', () => camera.finish()],
    ['a failure', () => camera.fail()],
  ])('%s is explained', async (_, end) => {
    camera.bytes = new Uint8Array();
    await openCamera();
    await press('Start recording');
    await act(async () => end());
    await screen.findByText(/^Nothing was recorded/);
    await expectNoReadableFiles();
  });

  test.each([
    ['Camera', Camera.requestCameraPermissionsAsync],
    ['Microphone', Camera.requestMicrophonePermissionsAsync],
  ])('%s denied is explained', async (device, request) => {
    jest.mocked(request).mockResolvedValueOnce({ granted: false });
    await openCamera();
    await screen.findByText(`${device} access is off`);
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });
});

describe('the video library', () => {
  const library = jest.mocked(ImagePicker.launchImageLibraryAsync);

  /** The picker's own length is wrong on purpose: the file is what counts. */
  const resultOf = (bytes: Uint8Array) => ({
    canceled: false,
    assets: [{ uri: cacheFile(bytes), fileName: 'IMG_1.MOV', type: 'video', duration: 5 }],
  });

  async function choose(result) {
    library.mockImplementationOnce(result);
    render(<VideoCapture onPrepared={onPrepared} />);
    await press('Choose a video');
  }

  test('a pick is cleaned, and added without a poster if the phone cannot draw it', async () => {
    player.canDraw = false;
    const raw = { location: PLACE, 'com.apple.quicktime.creationdate': '2019-07-24T23:25:40-0700' };
    await choose(async () => resultOf(await makeClip({ seconds: 3, tags: { raw } })));

    const { full, ...memory } = await theOneAdded();
    expect(memory).toMatchObject({
      fileName: 'IMG_1.MOV',
      takenDay: '2019-07-24',
      parts: ['full'],
    });
    expect(full.includes(PLACE)).toBe(false);
    expect(library.mock.lastCall[0].preferredAssetRepresentationMode).toBe('compatible');
  });

  test('a long pick is trimmed with a screen reader', async () => {
    await choose(async () => resultOf(await makeClip({ seconds: 45, keyEverySeconds: 5 })));
    await press('Trim video');
    const increment = { nativeEvent: { actionName: 'increment' } };
    await act(async () =>
      fireEvent(screen.getByLabelText('Start'), 'accessibilityAction', increment),
    );
    await press('Use this part');

    const frames = marksIn((await theOneAdded()).full, 'frame');
    expect([frames[0], frames.at(-1)]).toEqual([5000, 29_960]);
  });

  test('leaving the trim prompt removes the copy', async () => {
    await choose(async () => resultOf(await makeClip({ seconds: 31 })));
    await screen.findByText('This video is too long');
    const [copy] = readableFiles();
    screen.unmount();
    expect(new File(copy.uri).exists).toBe(false);
  });

  test('a pick that outlived the app is taken up', async () => {
    const pending = resultOf(await makeClip({ seconds: 1 }));
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce(pending);
    render(<VideoCapture onPrepared={onPrepared} />);
    expect((await theOneAdded()).content.durationMs).toBe(1000);
  });

  test('cancelling changes nothing', async () => {
    await choose(async () => ({ canceled: true, assets: null }));
    expect(screen.queryByText(/not added|could not/)).toBeNull();
    expect(added).toEqual([]);
  });

  test('a zero-byte result is named', async () => {
    await choose(async () => resultOf(new Uint8Array()));
    await screen.findByText('IMG_1.MOV was not added');
    expect(screen.getByText('The file is empty.')).toBeOnTheScreen();
    await expectNoReadableFiles();
  });

  test('a picker that fails says so', async () => {
    await choose(() => Promise.reject(new Error('The iCloud download failed')));
    expect(await screen.findByText(/could not be fetched from your library/)).toBeOnTheScreen();
  });
});
