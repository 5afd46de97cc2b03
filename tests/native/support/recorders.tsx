// Stand-ins for the microphone, the camera and the video player, written from their native source.
import { File, Paths } from 'expo-file-system';
import { useEffect, useImperativeHandle, useState } from 'react';

let fileCount = 0;

export function cacheFile(bytes: Uint8Array) {
  const file = new File(Paths.cache, 'recorders', `file-${fileCount++}`);
  file.create({ intermediates: true });
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export const microphone = { bytes: new Uint8Array(), isBusy: false, recorder: null };
export const camera = { bytes: new Uint8Array(), options: null, finish() {}, fail() {} };
export const player = { canDraw: true };

const granted = () => jest.fn(async () => ({ granted: true }));

class Recorder {
  uri = '';
  isRecording = false;
  isReleased = false;
  durationMillis = 0;
  listener = (_status: object) => {};

  constructor(readonly options: object) {}

  async prepareToRecordAsync() {
    this.uri = cacheFile(new Uint8Array());
  }

  record() {
    this.isRecording = !microphone.isBusy;
  }

  pause() {
    this.isRecording = false;
  }

  /** An MP4 file is readable only once the recorder has stopped. */
  async stop() {
    if (this.isReleased) throw new Error('Released before it was stopped');
    Object.assign(this, { isRecording: false, durationMillis: 0 });
    new File(this.uri).write(microphone.bytes);
  }

  fail() {
    this.durationMillis = 0;
    this.listener({ isFinished: true, hasError: true, url: null });
  }

  getStatus() {
    return { durationMillis: this.durationMillis, metering: this.isRecording ? -12 : undefined };
  }

  addListener(_event: string, listener) {
    this.listener = listener;
  }

  release() {
    this.isReleased = true;
  }
}

export const expoAudio = () => ({
  ...jest.requireActual('../../../node_modules/expo-audio/src/RecordingConstants'),
  AudioModule: {
    AudioRecorder: jest.fn((options) => (microphone.recorder = new Recorder(options))),
  },
  requestRecordingPermissionsAsync: granted(),
  setAudioModeAsync: jest.fn(async () => {}),
});

function recordAsync(options: object) {
  return new Promise((resolve, reject) => {
    camera.options = options;
    camera.finish = () => resolve({ uri: cacheFile(camera.bytes) });
    camera.fail = () => reject(new Error('Video recording failed'));
  });
}

function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({ recordAsync, stopRecording: () => camera.finish() }));
  useEffect(() => void onCameraReady());
  return null;
}

export const expoCamera = () => ({
  CameraView,
  Camera: {
    requestCameraPermissionsAsync: granted(),
    requestMicrophonePermissionsAsync: granted(),
  },
});

function createVideoPlayer() {
  return {
    status: 'loading',
    availableVideoTracks: [],
    addListener(event: string, listener) {
      const status = player.canDraw ? 'readyToPlay' : 'error';
      if (event === 'statusChange') queueMicrotask(() => listener({ status }));
      return { remove() {} };
    },
    generateThumbnailsAsync: async () => (player.canDraw ? [{ release() {} }] : []),
    pause() {},
    release() {},
  };
}

export const expoVideo = () => ({
  createVideoPlayer,
  useVideoPlayer: () => useState(createVideoPlayer)[0],
  VideoView: () => null,
});

const image = {
  saveAsync: async () => ({ uri: cacheFile(Uint8Array.of(0xff, 0xd8)) }),
  release() {},
};

export const expoImageManipulator = () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ renderAsync: async () => image, release() {} }) },
});
