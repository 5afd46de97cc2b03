export type RecordingDevice = 'microphone' | 'camera';

/** The person, or the system, did not let the app use the microphone or camera. */
export class DeviceRefusal extends Error {
  constructor(
    readonly reason: 'denied' | 'unavailable',
    readonly device: RecordingDevice,
    options?: ErrorOptions,
  ) {
    super(`${device} ${reason}`, options);
    this.name = 'DeviceRefusal';
  }
}
