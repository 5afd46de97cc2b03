import type { Bytes } from '@/crypto/engine';
import type { ContentOf } from '@/domain/details';

import { sourceFromBytes } from '../byteSource';
import type { PreparedMemory } from '../preparedMemory';

/** Plain data, so that it can leave a worker. */
export interface PreparedPhoto {
  content: ContentOf<'photo'>;
  takenDay: string | null;
  parts: { full: Bytes; preview: Bytes; thumbnail: Bytes };
}

export function toPreparedMemory({ content, takenDay, parts }: PreparedPhoto): PreparedMemory {
  return {
    content,
    takenDay,
    parts: {
      full: sourceFromBytes(parts.full),
      preview: sourceFromBytes(parts.preview),
      thumbnail: sourceFromBytes(parts.thumbnail),
    },
  };
}
