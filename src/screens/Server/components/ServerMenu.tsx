import { getAddress } from '@breachbell/domain';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Confirmation } from '../../../components/Confirmation';
import { Typography } from '../../../components/Typography';
import { useClock } from '../../../hooks/useClock';
import { hasCredentials } from '../../../types/server';
import { joinParts } from '../../../utils/formatText';
import { formatDayAndTime } from '../../../utils/formatTime';
import type { ServerProps } from '../../../navigation/withServer';

interface ServerMenuProps extends ServerProps {
  onRemove: () => void;
  onClose: () => void;
}

export function ServerMenu({ server, onRemove, onClose }: ServerMenuProps) {
  const [isConfirming, setIsConfirming] = useState(false);
  const pairingTime = formatDayAndTime(server.pairedAt, useClock());
  if (isConfirming) {
    return (
      <Confirmation
        title={`Remove ${server.name}?`}
        message="Its alarms stop unless your squad shares it, and its devices and markers are erased. History stays. You can pair it again in the game."
        confirmLabel="Remove"
        onConfirm={onRemove}
        onCancel={onClose}
      />
    );
  }
  return (
    <>
      <Typography role="heading" variant="heading">
        {server.name}
      </Typography>
      <Typography color="textSecondary">
        {hasCredentials(server)
          ? joinParts(`Paired ${pairingTime}`, getAddress(server))
          : "Known from the Rust+ app's notifications"}
      </Typography>
      <Button
        label="Remove server"
        variant="danger"
        icon="trash-outline"
        onPress={() => setIsConfirming(true)}
      />
    </>
  );
}
