import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** A translated sentence; it takes the hint's place. */
  error?: string;
}

interface FrameProps extends FieldProps {
  /** Opposite the label: a character count. */
  aside?: ReactNode;
  /** The id by which the control refers to its hint or error. */
  messageId?: string;
  children: ReactNode;
}

/** The label above a control and the message below it. */
export function Field({ label, hint, error, aside, messageId, children }: FrameProps): ReactNode {
  return (
    <View style={styles.field}>
      <View style={[styles.line, styles.top]}>
        <Text variant="smallLabel" tone="secondary" style={styles.label}>
          {label}
        </Text>
        {aside}
      </View>
      {children}
      {error || hint ? (
        <Text
          key={error}
          id={messageId}
          variant={error ? 'smallLabel' : 'caption'}
          tone={error ? 'danger' : 'tertiary'}
          role={error ? 'alert' : undefined}
          style={styles.line}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs + 2 },
  line: { paddingHorizontal: spacing.xs },
  top: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
});
