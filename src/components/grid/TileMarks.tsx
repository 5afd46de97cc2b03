import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/kit';
import { colors, radii, spacing, type StatusTone, statusTones, type TextTone } from '@/theme';

export interface TileFacts {
  author: string;
  badge?: { label: string; tone: StatusTone };
  countdown?: { label: string; isProminent: boolean };
  isSurprise: boolean;
}

/** A tile cannot grow, and its whole label is read out anyway. */
const LARGEST_TEXT = 1.25;

interface PillProps {
  label: string;
  icon?: IconName;
  tone: TextTone;
  fill?: string;
}

function Pill({ label, icon, tone, fill }: PillProps): ReactNode {
  return (
    <View style={[styles.pill, fill ? { backgroundColor: fill } : styles.bare]}>
      {icon && <Icon name={icon} size={10} tone={tone} />}
      <Text variant="micro" tone={tone} numberOfLines={1} maxFontSizeMultiplier={LARGEST_TEXT}>
        {label}
      </Text>
    </View>
  );
}

/** What lies over a thumbnail: the badge above, the author and the countdown below. */
export function TileMarks({ author, badge, countdown, isSurprise }: TileFacts): ReactNode {
  return (
    <View style={styles.marks}>
      <View style={styles.top}>
        {isSurprise && (
          <View testID="surprise-mark" style={styles.surprise}>
            <Icon name="gift" size={12} tone="onDark" />
          </View>
        )}
        {badge && (
          <Pill
            label={badge.label}
            tone={statusTones[badge.tone].text}
            fill={statusTones[badge.tone].fill}
          />
        )}
      </View>
      <LinearGradient colors={[colors.clearScrim, colors.scrim]} style={styles.shade} />
      <View style={styles.bottom}>
        <Text
          variant="micro"
          tone="onDark"
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.author}
        >
          {author}
        </Text>
        {countdown && (
          <Pill
            label={countdown.label}
            icon="hourglass-outline"
            tone={countdown.isProminent ? 'warning' : 'onDarkSecondary'}
            fill={countdown.isProminent ? colors.warningWash : undefined}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  marks: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  top: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: 3, padding: 6 },
  surprise: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.scrim },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
  },
  bare: { paddingHorizontal: 2 },
  shade: { height: spacing.lg },
  bottom: {
    minHeight: 25,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingLeft: spacing.sm,
    paddingRight: 5,
    paddingBottom: 5,
    backgroundColor: colors.scrim,
  },
  author: { flex: 1 },
});
