import type { ComponentType, Ref } from 'react';

import type { DeviceRefusal } from '@/services/deviceRefusal';
import type { PickedFile } from '@/services/pickedFile';

export interface Shutter {
  take(): Promise<PickedFile>;
}

export interface WebcamProps {
  ref: Ref<Shutter>;
  onReady(): void;
  onRefused(refusal: DeviceRefusal): void;
}

/** A live picture that fills its parent. Null where `pickMedia` opens the system's camera app. */
export const Webcam: ComponentType<WebcamProps> | null;
