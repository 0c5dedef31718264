import { StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { getPlayerColor, RADIUS, SIZE } from '../theme';
import { getInitial } from '../utils/formatText';
import { Typography } from './Typography';

interface AvatarProps {
  name: string;
  isSelf: boolean;
  /** An inactive avatar has no colour. */
  isActive?: boolean;
}

export function Avatar({ name, isSelf, isActive = true }: AvatarProps) {
  const { colors } = useTheme();
  const backgroundColor = isActive
    ? getPlayerColor(name, isSelf)
    : colors.surfaceRaised;
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor }]}>
      <Typography
        variant="subheading"
        color={isActive ? 'onAccent' : 'textSecondary'}
        allowFontScaling={false}
      >
        {getInitial(name)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
