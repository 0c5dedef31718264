import { EmptyState } from '../../../components/EmptyState';
import { ALARM_PAIRING_STEPS, StepList } from '../../../components/StepList';

const STEPS = [
  { title: 'Pair your server', subtitle: 'Press Esc, then Rust+, then Pair' },
  ...ALARM_PAIRING_STEPS,
];

export function PairingGuide() {
  return (
    <>
      <EmptyState
        icon="radio-outline"
        title="No servers yet."
        message="In the game, open the companion menu and choose Pair."
      />
      <StepList steps={STEPS} />
    </>
  );
}
