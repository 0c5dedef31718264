import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientFill } from '../../../components/GradientFill';
import { OverlayIconButton } from '../../../components/IconButton';
import { MapImage } from '../../../components/MapImage';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { SPACING } from '../../../theme';
import type { ServerProps } from '../../../navigation/withServer';

/** Enlarges the map until the land fills the screen's width. */
const IMAGE_SCALE = 1.9;
const HEIGHT_FRACTION = 0.18;

interface ServerHeaderProps extends ServerProps {
  onOpenMenu: () => void;
}

export const ServerHeader = observer(function ServerHeader({
  server,
  onOpenMenu,
}: ServerHeaderProps) {
  const { maps, connections } = useStores();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const imageUri = maps.getImageUri(server.id);
  const minHeight = insets.top + height * HEIGHT_FRACTION;
  return (
    <View style={[styles.header, { minHeight }]}>
      {imageUri && (
        <View aria-hidden style={styles.backdrop}>
          <View style={styles.image}>
            <MapImage
              uri={imageUri}
              size={width * IMAGE_SCALE}
              isGrey={!connections.isLive(server)}
            />
          </View>
          <GradientFill
            stops={[
              { offset: 0, color: colors.background, opacity: 0.35 },
              { offset: 0.55, color: colors.background, opacity: 0.55 },
              { offset: 1, color: colors.background },
            ]}
          />
        </View>
      )}
      <View style={[styles.buttons, { marginTop: insets.top }]}>
        <OverlayIconButton
          icon="chevron-back"
          label="Back"
          onPress={navigation.goBack}
        />
        <OverlayIconButton
          icon="ellipsis-horizontal-outline"
          label="Server options"
          onPress={onOpenMenu}
        />
      </View>
      <Typography
        role="heading"
        variant="title"
        numberOfLines={1}
        style={styles.name}
      >
        {server.name}
      </Typography>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
  backdrop: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  image: { position: 'absolute' },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  name: {
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingBottom: SPACING.md,
    fontSize: 26,
  },
});
