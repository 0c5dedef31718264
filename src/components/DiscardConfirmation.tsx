import { Confirmation } from './Confirmation';

interface DiscardConfirmationProps {
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardConfirmation({
  onDiscard,
  onCancel,
}: DiscardConfirmationProps) {
  return (
    <Confirmation
      title="Discard your changes?"
      message="They haven't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
