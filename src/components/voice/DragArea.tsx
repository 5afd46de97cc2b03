import { type ReactNode, useRef } from 'react';
import { Platform, type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

export type Direction = 1 | -1;

/** What makes a drag area a slider for the keyboard and for screen readers. */
interface Slider {
  label: string;
  valueMs: number;
  maxMs: number;
  valueText: string;
  onStep(direction: Direction): void;
}

interface DragAreaProps {
  slider?: Slider;
  /** Told where the area was touched. Returns what hears how far the finger has moved since. */
  onGrab(x: number): (distance: number) => void;
  onRelease?(): void;
  onLayout?: ViewProps['onLayout'];
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const KEY_DIRECTIONS: Record<string, Direction> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
/** Otherwise a browser takes a slightly slanted drag for scrolling. */
const BROWSER_STYLE = Platform.select<object>({ web: { touchAction: 'none', userSelect: 'none' } });

function sliderProps({ label, valueMs, maxMs, valueText, onStep }: Slider): ViewProps {
  const keyboard = {
    tabIndex: 0 as const,
    onKeyDown(event: KeyboardEvent): void {
      const direction = KEY_DIRECTIONS[event.key];
      if (!direction) return;
      event.preventDefault();
      // The Viewer turns its pages with the same keys.
      event.stopPropagation();
      onStep(direction);
    },
  };
  const screenReader: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: (event) => onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
  return {
    role: 'slider',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(maxMs),
    'aria-valuenow': Math.round(valueMs),
    'aria-valuetext': valueText,
    ...(Platform.OS === 'web' ? keyboard : screenReader),
  };
}

/** Something that is dragged sideways: a scrubber, a trim handle. */
export function DragArea({ slider, onGrab, onRelease, style, ...rest }: DragAreaProps): ReactNode {
  const follow = useRef<(pageX: number) => void>(null);
  return (
    <View
      {...rest}
      {...(slider && sliderProps(slider))}
      style={[{ cursor: 'pointer' }, BROWSER_STYLE, style]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent: { locationX, pageX: grabbedAt } }) => {
        const onMove = onGrab(locationX);
        follow.current = (pageX) => onMove(pageX - grabbedAt);
        // On Android, keeps a scroll view around it from taking the drag.
        return true;
      }}
      onResponderMove={(event) => follow.current?.(event.nativeEvent.pageX)}
      onResponderRelease={onRelease}
      onResponderTerminate={onRelease}
    />
  );
}
