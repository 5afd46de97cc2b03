import {
  AudioModule,
  type AudioRecorder,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import { DeviceRefusal } from '@/services/deviceRefusal';
import type { Microphone, RecordedSound } from '@/services/voice/microphone';

import { toPickedFile } from './mediaPicker.native';

const { ios, android, web: _, ...shared } = RecordingPresets.HIGH_QUALITY;
/** AAC in MP4, which both phones and all browsers play. Native code wants the options flat. */
const OPTIONS = {
  ...shared,
  ...(Platform.OS === 'ios' ? ios : android),
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
};

/** While recording is allowed, iOS keeps the microphone's audio route for playback too. */
function allowRecording(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({
    allowsRecording,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
  });
}

async function finish(recorder: AudioRecorder, durationMs: number): Promise<RecordedSound | null> {
  const { uri } = recorder;
  // A recorder that the system has already stopped may refuse, and its file is still worth having.
  await recorder.stop().catch(() => undefined);
  recorder.release();
  await allowRecording(false).catch(() => undefined);
  if (!uri) return null;
  const { source, discard } = toPickedFile({ uri });
  return { source, mimeType: 'audio/mp4', durationMs, release: discard };
}

/** Not `useAudioRecorder`: on unmount that frees the recorder before its file is finished. */
export async function startMicrophone(): Promise<Microphone> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) throw new DeviceRefusal('denied', 'microphone');

  const recorder = new AudioModule.AudioRecorder(OPTIONS);
  try {
    await allowRecording(true);
    await recorder.prepareToRecordAsync();
    recorder.record();
    // During a call iOS does not throw: it just does not start.
    if (!recorder.isRecording) throw new Error('The recorder did not start.');
  } catch (cause) {
    (await finish(recorder, 0))?.release();
    throw new DeviceRefusal('unavailable', 'microphone', { cause });
  }

  let isPaused = false;
  let hasFailed = false;
  let elapsedMs = 0;
  recorder.addListener('recordingStatusUpdate', ({ isFinished }) => (hasFailed ||= isFinished));

  return {
    read() {
      const { durationMillis, metering = -Infinity } = recorder.getStatus();
      // The status says zero once the system has stopped the recorder.
      elapsedMs = Math.max(elapsedMs, durationMillis);
      // A call pauses the recorder on iOS, and no event tells of it.
      const isLost = hasFailed || (!isPaused && !recorder.isRecording);
      return { elapsedMs, decibels: metering, isLost };
    },
    pause() {
      recorder.pause();
      isPaused = true;
    },
    resume() {
      recorder.record();
      isPaused = false;
    },
    finish: () => finish(recorder, elapsedMs),
  };
}
