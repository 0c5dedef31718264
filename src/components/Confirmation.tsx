import { useRequest } from '../hooks/useRequest';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { ErrorBanner } from './ErrorBanner';
import { Typography } from './Typography';

interface ConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel?: string;
  /** A returned promise shows as progress, and its rejection as an error. */
  onConfirm: () => void | Promise<void>;
  onCancel: () => void;
}

/** Sheet content that asks before a destructive or disruptive action. */
export function Confirmation({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmationProps) {
  const { runRequest, isPending, errorMessage } = useRequest();
  return (
    <>
      <Typography role="heading" variant="heading" numberOfLines={3}>
        {title}
      </Typography>
      <Typography color="textSecondary">{message}</Typography>
      <ErrorBanner message={errorMessage} />
      <ButtonRow>
        <Button
          label={cancelLabel}
          variant="secondary"
          disabled={isPending}
          onPress={onCancel}
        />
        <Button
          label={confirmLabel}
          variant={confirmVariant}
          isBusy={isPending}
          onPress={() => runRequest(async () => onConfirm())}
        />
      </ButtonRow>
    </>
  );
}
