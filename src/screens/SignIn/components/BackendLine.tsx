import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import { formatBackendUrl } from '../../../services/api/backendUrl';
import { SPACING } from '../../../theme';

export function BackendLine({ backendUrl }: { backendUrl: string }) {
  const navigation = useNavigation();
  return (
    <View style={styles.line}>
      <Typography variant="caption" color="textSecondary" style={styles.text}>
        Service: {formatBackendUrl(backendUrl)}
      </Typography>
      <TextButton
        label="Change"
        onPress={() => navigation.navigate('BackendAddress')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
