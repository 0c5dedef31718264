import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';
import type { PropsWithChildren, ReactNode } from 'react';

function HeaderBar({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { marginTop: insets.top }]}>{children}</View>
  );
}

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, trailing }: TabHeaderProps) {
  return (
    <HeaderBar>
      <Typography
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Typography>
      {trailing}
    </HeaderBar>
  );
}

interface StackHeaderProps extends TabHeaderProps {
  subtitle?: string;
}

export function StackHeader({ title, subtitle, trailing }: StackHeaderProps) {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        icon="chevron-back"
        label="Back"
        onPress={navigation.goBack}
        style={styles.backButton}
      />
      <View style={styles.title}>
        <Typography role="heading" variant="heading" numberOfLines={1}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  backButton: { marginLeft: -SPACING.md },
  title: { flex: 1 },
});
