import { type ReactNode, useEffect, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  type Size,
} from 'react-native-zoom-toolkit';

import { Picture } from '@/components/grid/Picture';
import type { ContentOf } from '@/domain/details';
import { useMediaUri } from '@/state/useMediaUri';

import { useKeys } from './useKeys';

const CLOSEST = 4;
/** Android refuses to draw a bitmap much larger than this square. */
const SHARPEST_EDGE_PIXELS = 4096;

interface PhotoZoomProps {
  memoryId: string;
  content: ContentOf<'photo'>;
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  onTap(): void;
  children: ReactNode;
}

/** Phones decode a picture at the size of its view, so the view is made large and scaled back. */
function sharpLayer({ width, height }: Size<number>): object {
  const factor = Math.max(1, SHARPEST_EDGE_PIXELS / (PixelRatio.get() * Math.max(width, height)));
  return {
    position: 'absolute',
    width: width * factor,
    height: height * factor,
    transform: [{ scale: 1 / factor }],
  };
}

/** Pinch and double-tap zoom. The full-size photo is fetched only once someone looks closer. */
export function PhotoZoom({
  memoryId,
  content,
  isActive,
  isZoomed,
  onZoomChange,
  onTap,
  children,
}: PhotoZoomProps): ReactNode {
  const zoom = useRef<ResumableZoomRefType>(null);
  const [room, setRoom] = useState<Size<number>>();
  const [wantsFull, setWantsFull] = useState(false);
  if (wantsFull !== (isActive && (wantsFull || isZoomed))) setWantsFull(!wantsFull);
  const full = useMediaUri(wantsFull ? memoryId : null, 'full', content.mimeType);
  const size = room && fitContainer(content.width / content.height || 1, room);

  useEffect(() => {
    if (!isActive) zoom.current?.reset(false);
  }, [isActive]);

  function zoomTo(scale: number): void {
    if (!isActive) return;
    zoom.current?.zoom(scale);
    onZoomChange(scale > 1);
  }
  useKeys({ '+': () => zoomTo(CLOSEST), '=': () => zoomTo(CLOSEST), '-': () => zoomTo(1) });

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <ResumableZoom
        ref={zoom}
        extendGestures
        maxScale={CLOSEST}
        panEnabled={isZoomed}
        onTap={onTap}
        onPinchStart={() => onZoomChange(true)}
        onDoubleTapStart={() => onZoomChange(true)}
        onGestureEnd={() => onZoomChange((zoom.current?.getState().scale ?? 1) > 1.01)}
      >
        <View style={[styles.photo, size]}>
          {children}
          {size && (
            <Picture
              uri={full.uri}
              testID="photo-full"
              contentFit="contain"
              style={sharpLayer(size)}
            />
          )}
        </View>
      </ResumableZoom>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  photo: { alignItems: 'center', justifyContent: 'center' },
});
