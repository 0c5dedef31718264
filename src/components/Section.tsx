import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Typography } from './Typography';
import type { PropsWithChildren, ReactNode } from 'react';

export function SectionTitle({ title }: { title: string }) {
  return (
    <Typography
      role="heading"
      variant="overline"
      color="textSecondary"
      style={styles.title}
    >
      {title}
    </Typography>
  );
}

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A text button beside the title. */
  action?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <View>
      <View style={styles.header}>
        <SectionTitle title={title} />
        {action}
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingRight: SPACING.xs,
  },
  title: {
    flexShrink: 1,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: 10,
  },
  content: { gap: SPACING.md },
});
