import { BackendAddressForm } from './components/BackendAddressForm';

export function BackendAddressScreen() {
  return <BackendAddressForm title="Change service" closesWhenSaved />;
}
