import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { Person } from '@/domain/model';
import { useFormat } from '@/state/locale';
import { avatarColors, colors, radii } from '@/theme';

import { Icon } from './Icon';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, ...others.slice(-1)]
    .map((word) => splitGraphemes(word).next().value ?? '')
    .join('');
}

interface DiscProps {
  size: number;
  color: string;
  text?: string;
}

function Disc({ size, color, text }: DiscProps): ReactNode {
  const fontSize = Math.max(12, size * 0.36);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      {text ? (
        <Text variant="label" allowFontScaling={false} style={{ fontSize, lineHeight: size }}>
          {text}
        </Text>
      ) : (
        <Icon name="person-outline" size={size * 0.45} tone="secondary" />
      )}
    </View>
  );
}

/** Coloured initials, so that the server holds nobody's picture. The name must stand beside it. */
export function Avatar({ person, size = 40 }: { person: Person; size?: number }): ReactNode {
  const format = useFormat();
  if (person.displayName === null) return <Disc size={size} color={colors.paper} />;
  const color = avatarColors[parseInt(person.id.slice(-4), 16) % avatarColors.length];
  const initials = format.upperCase(initialsOf(person.displayName));
  return <Disc size={size} color={color ?? colors.paper} text={initials} />;
}

interface FacesProps {
  people: readonly Person[];
  /** How many there are in all, when `people` is only the first few. */
  total?: number;
  max?: number;
  size?: number;
}

export function Faces({
  people,
  total = people.length,
  max = 4,
  size = 34,
}: FacesProps): ReactNode {
  const shown = people.slice(0, max);
  const discs = shown.map((person) => <Avatar key={person.id} person={person} size={size} />);
  if (total > shown.length) {
    discs.push(
      <Disc key="more" size={size} color={colors.paper} text={`+${total - shown.length}`} />,
    );
  }
  return (
    <View style={styles.faces}>
      {discs.map((disc, index) => (
        <View key={disc.key} style={[styles.ring, index > 0 && { marginLeft: -size / 5 }]}>
          {disc}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
  faces: { flexDirection: 'row' },
  ring: { borderRadius: radii.pill, borderWidth: 2, borderColor: colors.white },
});
