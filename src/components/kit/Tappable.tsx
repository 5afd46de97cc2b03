import type { ReactNode } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Browsers press only buttons with the space bar; people expect it of switches and choices too. */
function pressOnSpace({ role, disabled, onPress }: TappableProps): object | undefined {
  if (Platform.OS !== 'web' || role === undefined || role === 'button' || disabled) return;
  return {
    onKeyDown(event: GestureResponderEvent & { key: string }): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress?.(event);
    },
  };
}

/** Whatever can be tapped: a button unless given another role, dimmed while pressed. */
export function Tappable(props: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...props}
      {...pressOnSpace(props)}
      style={({ pressed }) => [props.style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.68 } });
