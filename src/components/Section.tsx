import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { Typography } from './Typography';
import type { PropsWithChildren } from 'react';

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

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <View>
      <SectionTitle title={title} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: {
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.sm,
    paddingBottom: 10,
  },
  content: { gap: SPACING.md },
});
