import type { MetadataTags } from 'mediabunny';

import { DAY, MINUTE, toInstant, toLocalDay } from '@/domain/time';

/** Written by the camera in its own zone, and left alone by the programs that rewrite a file. */
const CAMERA_DATE_TAGS = ['com.apple.quicktime.creationdate', '©day', 'date', 'DATE_RECORDED'];
const CAMERA_ZONE_TAG = 'com.samsung.android.utc_offset';
const CAMERA_DATE = /^(\d{4})[-:]?(\d\d)[-:]?(\d\d)(?:[T ](\d\d):?(\d\d):?(\d\d)(?:\.\d+)?(.*))?$/;
const ZONE = /^([+-])(\d\d):?(\d\d)?$/;
/** Clocks that were never set say 1904 or 1970. */
const EARLIEST_BELIEVABLE = Date.UTC(1971, 0, 1);

export interface CaptureDate {
  moment: Date;
  /** YYYY-MM-DD where the camera stood, if the file says where that was. */
  day: string;
}

function zoneOffsetMs(zone: unknown): number | null {
  const match = typeof zone === 'string' ? ZONE.exec(zone.trim()) : null;
  if (!match) return null;
  const [, sign, hours, minutes = '0'] = match;
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
}

function fromMoment(epochMs: number, offsetMs: number | null): CaptureDate | null {
  if (!(epochMs >= EARLIEST_BELIEVABLE && epochMs <= Date.now() + DAY)) return null;
  const moment = new Date(epochMs);
  const day = offsetMs === null ? toLocalDay(moment) : toInstant(epochMs + offsetMs).slice(0, 10);
  return { moment, day };
}

function fromCameraText(text: unknown): CaptureDate | null {
  const match = typeof text === 'string' ? CAMERA_DATE.exec(text.trim()) : null;
  if (!match) return null;
  const [, year, month, day, hour = '12', minute = '00', second = '00', zone] = match;
  const wallClock = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
  if (zone === 'Z') return fromMoment(wallClock, null);
  const offsetMs = zoneOffsetMs(zone) ?? 0;
  return fromMoment(wallClock - offsetMs, offsetMs);
}

/** When a clip was shot. The container's own time comes last, since every export resets it. */
export function captureDate({ raw = {}, creationTime }: MetadataTags): CaptureDate | null {
  return (
    CAMERA_DATE_TAGS.map((tag) => fromCameraText(raw[tag])).find(Boolean) ??
    fromMoment(creationTime?.getTime() ?? NaN, zoneOffsetMs(raw[CAMERA_ZONE_TAG]))
  );
}
