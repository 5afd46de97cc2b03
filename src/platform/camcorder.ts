import type { Ref } from 'react';

import type { DeviceRefusal } from '@/services/deviceRefusal';
import type { PickedFile } from '@/services/pickedFile';

export interface Camcorder {
  /** Resolves with what was recorded when it is stopped or interrupted. The file may be empty. */
  record(): Promise<PickedFile>;
  stop(): void;
}

export interface ViewfinderProps {
  ref: Ref<Camcorder>;
  facing: 'back' | 'front';
  onReady(): void;
  onRefused(refusal: DeviceRefusal): void;
}
