import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

export interface RowProps extends Pick<
  TappableProps,
  'role' | 'aria-checked' | 'aria-label' | 'accessibilityHint'
> {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon tile: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** In place of the chevron; `null` for nothing. No buttons here if the row itself is tapped. */
  trailing?: ReactNode;
  onPress?(): void;
  isDanger?: boolean;
  /** Dims the row but not its detail, which should say why. */
  isDisabled?: boolean;
  testID?: string;
}

export function Row({
  title,
  detail,
  icon,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={17} tone="tertiary" />,
  isDanger,
  isDisabled,
  ...rest
}: RowProps): ReactNode {
  const tone = isDisabled ? 'tertiary' : isDanger ? 'danger' : 'primary';
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.tile, isDanger && styles.dangerTile, isDisabled && styles.dimmed]}>
          <Icon name={icon} size={19} tone={tone} />
        </View>
      )}
      <View style={styles.lines}>
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={[styles.end, isDisabled && styles.dimmed]}>{trailing}</View> : null}
    </>
  );
  return onPress ? (
    <Tappable {...rest} disabled={isDisabled} onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  ) : (
    <View {...rest} style={styles.row}>
      {content}
    </View>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <View style={styles.sectionTitle}>
      <Text variant="eyebrow" role="heading" aria-level={2} style={styles.sectionName}>
        {children}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

interface RowGroupProps {
  title?: string;
  /** Inside a sheet or a panel, where glass would lie on glass. */
  isInner?: boolean;
  role?: 'radiogroup' | 'menu';
  'aria-label'?: string;
  children: ReactNode;
}

export function RowGroup({ title, isInner, children, ...rest }: RowGroupProps): ReactNode {
  const Panel = isInner ? View : Glass;
  return (
    <View style={styles.group}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Panel {...rest} style={[styles.panel, isInner && styles.inner]}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.control,
  },
  tile: {
    width: 40,
    height: 40,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.control,
  },
  dangerTile: { backgroundColor: colors.dangerWash },
  dimmed: { opacity: 0.42 },
  lines: { flex: 1, gap: 1 },
  end: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  group: { gap: spacing.sm + 2 },
  panel: { paddingVertical: spacing.xs },
  inner: { borderRadius: radii.card, backgroundColor: colors.control },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.track },
  sectionTitle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  sectionName: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.hairline },
});
