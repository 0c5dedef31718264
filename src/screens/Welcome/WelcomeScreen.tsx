import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { Typography } from '../../components/Typography';
import { useAppStore } from '../../hooks/useStores';
import { SPACING, ThemeContext, THEMES } from '../../theme';
import { WelcomeArtwork } from './components/WelcomeArtwork';
import type { ScreenProps } from '../../navigation/routes';

const FEATURES = [
  { icon: 'notifications-outline', text: 'Rings the moment your alarm trips' },
  { icon: 'map-outline', text: 'Your map, team and devices, live' },
  { icon: 'lock-closed-outline', text: 'Your login never touches our servers' },
] as const;

const IPHONE_FEATURES = [
  ...FEATURES,
  { icon: 'bed-outline', text: 'Overnight, iPhones need Bedside mode' },
] as const;

export const WelcomeScreen = observer(function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>) {
  const { session, phone } = useAppStore();
  const features = phone.canAlertInBackground ? FEATURES : IPHONE_FEATURES;
  const insets = useSafeAreaInsets();
  return (
    <ThemeContext value={THEMES.dark}>
      <Screen hasGradient={false}>
        <ScrollView bounces={false} contentContainerStyle={styles.page}>
          <WelcomeArtwork />
          <View style={[styles.content, { marginBottom: insets.bottom }]}>
            <Typography role="heading" variant="display">
              Breachbell
            </Typography>
            <Typography variant="bodyLarge">
              {'Sleep through the night.\nWake up for the raid.'}
            </Typography>
            <View style={styles.features}>
              {features.map(({ icon, text }) => (
                <View key={icon} style={styles.feature}>
                  <Icon name={icon} color="accentText" />
                  <Typography color="textSecondary" style={styles.featureText}>
                    {text}
                  </Typography>
                </View>
              ))}
            </View>
            {session.isDeletionPending && (
              <Banner
                tone="warning"
                icon="cloud-offline-outline"
                title="This phone is erased"
                message="Breachbell's service couldn't be reached. Keep the app installed: your account is deleted as soon as it can be."
              />
            )}
            <Button
              label="Sign in"
              onPress={() => navigation.navigate('SignIn')}
            />
            <Typography variant="caption" color="textSecondary" align="center">
              An independent fan companion for Rust. Not affiliated with or
              endorsed by Facepunch Studios or Valve.
            </Typography>
          </View>
        </ScrollView>
      </Screen>
    </ThemeContext>
  );
});

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  content: {
    gap: SPACING.md,
    marginTop: -40,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.lg,
  },
  features: { gap: 10, paddingVertical: SPACING.sm },
  feature: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  featureText: { flex: 1 },
});
