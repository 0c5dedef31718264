import { useState } from 'react';
import { BottomSheet } from './BottomSheet';
import { Confirmation } from './Confirmation';
import { IconTile } from './IconTile';
import { ActionRow } from './ListRow';
import type { IconName } from './Icon';

interface ConfirmedActionRowProps {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => unknown;
}

/** A row whose action runs after a confirmation sheet. */
export function ConfirmedActionRow({
  icon,
  label,
  isDestructive = false,
  onConfirm,
  ...confirmationProps
}: ConfirmedActionRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ActionRow
        leading={
          <IconTile icon={icon} tone={isDestructive ? 'danger' : 'neutral'} />
        }
        title={label}
        titleColor={isDestructive ? 'danger' : 'textPrimary'}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet onClose={closeSheet}>
        {isOpen && (
          <Confirmation
            {...confirmationProps}
            onCancel={closeSheet}
            onConfirm={async () => {
              await onConfirm();
              closeSheet();
            }}
          />
        )}
      </BottomSheet>
    </>
  );
}
