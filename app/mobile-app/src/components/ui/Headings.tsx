import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@rambla/tokens';
import { Text } from './Text';

interface HeadingProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** A large heading; `subtitle` is its muted second phrase. */
export function PageHeading({ title, subtitle, trailing }: Readonly<HeadingProps>): ReactElement {
  return (
    <View style={[styles.row, styles.pageRow]}>
      <Text variant="heading" role="heading" style={styles.fill}>
        {title}
        {subtitle ? (
          <Text variant="heading" color="muted" weight="medium">
            {`\n${subtitle}`}
          </Text>
        ) : null}
      </Text>
      {trailing}
    </View>
  );
}

export function SectionHeading({
  title,
  subtitle,
  trailing,
}: Readonly<HeadingProps>): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Text variant="section" role="heading" aria-level={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="meta" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pageRow: { alignItems: 'flex-start' },
  fill: { flex: 1 },
});
