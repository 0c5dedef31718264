import { StyleSheet, View } from 'react-native';
import { SIZE, SPACING } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { ColorName } from '../theme';
import type { ReactNode } from 'react';

export interface ListRowProps {
  title: string;
  titleColor?: ColorName;
  /** Limits the title to one line. Use it for names. */
  isTitleTruncated?: boolean;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  isTitleTruncated = false,
  subtitle,
  leading,
  trailing,
}: ListRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <Typography
          variant="bodyStrong"
          color={titleColor}
          numberOfLines={isTitleTruncated ? 1 : undefined}
        >
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {trailing}
    </View>
  );
}

interface ActionRowProps extends ListRowProps {
  onPress: () => void;
}

export function ActionRow({ onPress, ...rowProps }: ActionRowProps) {
  return (
    <Touchable onPress={() => onPress()}>
      <ListRow {...rowProps} />
    </Touchable>
  );
}

/** A row that opens another screen. */
export function LinkRow({ trailing, ...rowProps }: ActionRowProps) {
  return (
    <ActionRow
      {...rowProps}
      trailing={
        <View style={styles.trailing}>
          {trailing}
          <Icon name="chevron-forward" size={18} color="textSecondary" />
        </View>
      }
    />
  );
}

interface RadioRowProps extends Omit<ActionRowProps, 'trailing'> {
  isSelected: boolean;
}

export function RadioRow({ isSelected, onPress, ...rowProps }: RadioRowProps) {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onPress()}>
      <ListRow
        {...rowProps}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'accentText' : 'textSecondary'}
          />
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZE.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
