import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useStores } from '../hooks/useStores';
import { Banner } from './Banner';

interface PairingRequiredNoticeProps {
  /** What is unavailable, in the plural: "Switches and storage monitors". */
  subject: string;
}

/** Explains what a server without credentials cannot show. */
export const PairingRequiredNotice = observer(function PairingRequiredNotice({
  subject,
}: PairingRequiredNoticeProps) {
  const { companion } = useStores();
  const navigation = useNavigation();
  return companion.token === null ? (
    <Banner
      tone="neutral"
      icon="key-outline"
      title={`${subject} need the Steam sign-in`}
      message="The Rust+ app's notifications carry only alarms."
      primaryAction={{
        label: 'Sign in with Steam',
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  ) : (
    <Banner
      tone="neutral"
      icon="link-outline"
      title={`${subject} need a pairing`}
      message="On this server, press Esc, choose Rust+, then Pair."
    />
  );
});
