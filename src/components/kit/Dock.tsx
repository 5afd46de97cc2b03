import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '@/state/locale';
import { colors, radii, sizes, spacing } from '@/theme';

import { Glass } from './Glass';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Tappable } from './Tappable';
import { Text } from './Text';

const PLACES = {
  home: { icon: 'home', go: () => router.dismissTo('/') },
  settings: { icon: 'settings', go: () => router.navigate('/settings') },
} as const;

type Place = keyof typeof PLACES;

function DockTab({ place, current }: { place: Place; current: Place }): ReactNode {
  const t = useT();
  const { icon, go } = PLACES[place];
  const isCurrent = place === current;
  const tone = isCurrent ? 'primary' : 'secondary';
  return (
    <Tappable
      aria-current={isCurrent ? 'page' : undefined}
      accessibilityState={{ selected: isCurrent }}
      onPress={isCurrent ? undefined : go}
      style={[styles.tab, isCurrent && styles.current]}
    >
      <Icon name={isCurrent ? icon : `${icon}-outline`} tone={tone} />
      <Text variant="micro" tone={tone} maxFontSizeMultiplier={1.2}>
        {t(`common.${place}`)}
      </Text>
    </Tappable>
  );
}

/** Goes in a `Screen`'s `floating` slot. */
export function Dock({ current, addHref = '/add' }: { current: Place; addHref?: Href }): ReactNode {
  const t = useT();
  return (
    <Glass role="navigation" radius="hero" isDense style={styles.dock}>
      <DockTab place="home" current={current} />
      <View style={styles.raised}>
        <IconButton
          variant="graphite"
          icon="add"
          size={60}
          label={t('common.addMemory')}
          onPress={() => router.push(addHref)}
        />
      </View>
      <DockTab place="settings" current={current} />
    </Glass>
  );
}

const styles = StyleSheet.create({
  dock: {
    width: 296,
    height: sizes.dock,
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.xs + 2,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.panel },
  current: { backgroundColor: colors.track },
  raised: { marginTop: -spacing.xl },
});
