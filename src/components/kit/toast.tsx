import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { SECOND } from '@/domain/time';
import { failureCode } from '@/services/problems';
import { currentLanguage } from '@/state/locale';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToastOptions {
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

type ToastContent = ToastOptions & { message: string };

let latest: { content: ToastContent; hidesAt: number } | null = null;

function presentLatest(): void {
  const visibilityTime = latest ? latest.hidesAt - Date.now() : 0;
  if (latest && visibilityTime > 0) Toast.show({ props: latest.content, visibilityTime });
}

export function showToast(message: string, options: ToastOptions = {}): void {
  const seconds = options.action ? 8 : 4;
  latest = { content: { message, ...options }, hidesAt: Date.now() + seconds * SECOND };
  presentLatest();
  AccessibilityInfo.announceForAccessibility(message);
}

export function showFailure(error: unknown): void {
  showToast(currentLanguage().t(`failures.${failureCode(error)}`), { icon: 'alert-circle' });
}

export function hideToast(): void {
  latest = null;
  Toast.hide();
}

function ToastPill({ message, icon = 'checkmark-circle', action }: ToastContent): ReactNode {
  return (
    <View role="alert" style={styles.pill}>
      <View pointerEvents="none" style={styles.words}>
        <Icon name={icon} tone="onDark" />
        <Text tone="onDark" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && (
        <Tappable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" tone="onDark">
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const config: ToastConfig = {
  pill: ({ isVisible, props }) => isVisible && <ToastPill {...(props as ToastContent)} />,
};

/** One at the root and one in each sheet: the last to mount shows the toasts. */
export function ToastHost(): ReactNode {
  const { top } = useSafeAreaInsets();
  const isStill = useReducedMotion();
  // A sheet that closes hands its toast to the host beneath.
  useEffect(() => presentLatest, []);
  return (
    <Toast
      type="pill"
      config={config}
      topOffset={top + spacing.md}
      animationConfig={{ type: 'timing', duration: isStill ? 0 : 180 }}
    />
  );
}

const styles = StyleSheet.create({
  // Taps pass through to the header beneath, except on the action.
  pill: {
    pointerEvents: 'box-none',
    maxWidth: '92%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.controlOnDark,
    backgroundColor: colors.graphite,
    boxShadow: shadows.overlay,
  },
  words: {
    flexShrink: 1,
    maxWidth: sizes.column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  message: { flexShrink: 1, lineHeight: 20 },
  action: {
    minHeight: sizes.target,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.controlOnDark,
  },
});
