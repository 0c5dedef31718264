import { StyleSheet } from 'react-native';
import { SIZE } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';
import type { ColorName } from '../theme';

interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  variant?: 'bodyStrong' | 'captionStrong';
}

export function TextButton({
  label,
  onPress,
  color = 'accentText',
  disabled,
  variant = 'bodyStrong',
}: TextButtonProps) {
  return (
    <Touchable
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Typography variant={variant} color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
