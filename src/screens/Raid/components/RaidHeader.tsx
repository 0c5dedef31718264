import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../theme';
import type { PropsWithChildren } from 'react';

export function RaidHeader({
  raidId,
  children,
}: PropsWithChildren<{ raidId: string }>) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <IconButton
        icon="close-outline"
        label="Close"
        onPress={navigation.goBack}
      />
      <View style={styles.title}>{children}</View>
      <IconButton
        icon="list-outline"
        label="Timeline"
        onPress={() => navigation.navigate('RaidTimeline', { raidId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
});
