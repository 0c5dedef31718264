import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';
import type { ReactNode } from 'react';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  trailing,
  onClose,
}: SheetHeaderProps) {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.text}>
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing}
      <IconButton
        icon="close-outline"
        label="Close"
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, paddingVertical: SPACING.xs },
  closeButton: { marginHorizontal: -SPACING.sm },
});
