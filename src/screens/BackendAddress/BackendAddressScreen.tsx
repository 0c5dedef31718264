import { useCloseScreen } from '../../hooks/useCloseScreen';
import { BackendAddressForm } from './components/BackendAddressForm';

export function BackendAddressScreen() {
  const closeScreen = useCloseScreen();
  return <BackendAddressForm title="Change service" onSaved={closeScreen} />;
}
