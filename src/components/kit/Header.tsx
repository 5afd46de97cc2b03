import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '@/state/locale';
import { spacing, typography } from '@/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title?: string;
  /** The small capital line above the title. */
  eyebrow?: string;
  /** Shows the round back button. A function replaces what it does. */
  back?: boolean | (() => void);
  /** Round buttons on the right. */
  tools?: ReactNode;
}

/** A screen reached by a link or a reload has nothing behind it, so it goes Home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

const LETTER_WIDTH_EM = 0.56;

/** The largest size at which no word is broken and the title takes about two lines. */
export function fitTitle(
  title: string,
  width: number,
  largest: number,
): { fontSize: number; lineHeight: number; letterSpacing: number } {
  const longestWord = Math.max(...title.split(/[\s-]/).map((word) => word.length));
  const lettersPerLine = Math.max(longestWord, title.length / 1.5);
  const fitting = Math.floor(width / (lettersPerLine * LETTER_WIDTH_EM));
  const fontSize = Math.max(typography.subtitle.fontSize, Math.min(largest, fitting));
  return { fontSize, lineHeight: Math.round(fontSize * 1.2), letterSpacing: fontSize * -0.026 };
}

export function Header({ title = '', eyebrow, back, tools }: HeaderProps): ReactNode {
  const t = useT();
  const [width, setWidth] = useState(Infinity);
  const variant = back ? 'innerTitle' : 'title';
  return (
    <View style={styles.header}>
      {back ? (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={back === true ? goBack : back}
        />
      ) : null}
      <View
        style={styles.titles}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {eyebrow ? (
          <Text variant="eyebrow" numberOfLines={1}>
            {eyebrow}
          </Text>
        ) : null}
        {title ? (
          <Text
            variant={variant}
            role="heading"
            aria-level={1}
            numberOfLines={4}
            style={fitTitle(title, width, typography[variant].fontSize)}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {tools ? <View style={styles.tools}>{tools}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, gap: 2 },
  tools: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
