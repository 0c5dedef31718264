import { useState } from 'react';
import { Button } from '../../../components/Button';
import { InviteSheet } from './InviteSheet';

interface InviteButtonProps {
  label: string;
  variant: 'primary' | 'secondary';
}

export function InviteButton(buttonProps: InviteButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        icon="person-add-outline"
        onPress={() => setIsOpen(true)}
      />
      <InviteSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
