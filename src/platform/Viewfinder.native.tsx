import { Camera, CameraView } from 'expo-camera';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet } from 'react-native';

import { LIMITS } from '@/domain/limits';
import { SECOND } from '@/domain/time';
import { DeviceRefusal } from '@/services/deviceRefusal';

import type { ViewfinderProps } from './camcorder';
import { toPickedFile } from './mediaPicker.native';

const BITS_PER_SECOND = 10_000_000;

async function findRefusal(): Promise<DeviceRefusal | null> {
  const camera = await Camera.requestCameraPermissionsAsync();
  if (!camera.granted) return new DeviceRefusal('denied', 'camera');
  const microphone = await Camera.requestMicrophonePermissionsAsync();
  return microphone.granted ? null : new DeviceRefusal('denied', 'microphone');
}

/** Not the system's camera app, which on Android may show no time limit and heed none. */
export function Viewfinder({ ref, facing, onReady, onRefused }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [isAllowed, setIsAllowed] = useState(false);
  const refuse = useEffectEvent(onRefused);

  useEffect(() => {
    findRefusal().then(
      (refusal) => (refusal ? refuse(refusal) : setIsAllowed(true)),
      (cause: unknown) => refuse(new DeviceRefusal('unavailable', 'camera', { cause })),
    );
  }, []);

  useImperativeHandle(ref, () => ({
    async record() {
      // iPhones would choose HEVC, which many browsers cannot draw. Android has no such option.
      const options = { maxDuration: LIMITS.videoMs / SECOND, codec: 'avc1' } as const;
      const recording = await camera.current?.recordAsync(options);
      if (!recording) throw new Error('The camera gave no file.');
      return toPickedFile(recording);
    },
    stop: () => camera.current?.stopRecording(),
  }));

  if (!isAllowed) return null;
  return (
    <CameraView
      ref={camera}
      mode="video"
      facing={facing}
      videoQuality="1080p"
      videoBitrate={BITS_PER_SECOND}
      // The app is locked upright, and a clip shot sideways must still come out level.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={(cause) => onRefused(new DeviceRefusal('unavailable', 'camera', { cause }))}
      style={StyleSheet.absoluteFill}
    />
  );
}
