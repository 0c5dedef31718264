import {
  deviceNameSchema,
  getAddress,
  normalizeText,
} from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListCard } from '../../../components/Card';
import { DEVICE_ICONS } from '../../../components/deviceIcons';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { IconTile } from '../../../components/IconTile';
import { ToggleRow } from '../../../components/Toggle';
import { Typography } from '../../../components/Typography';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { getFieldError, joinParts } from '../../../utils/formatText';
import { formatDay, formatTimeWithSeconds } from '../../../utils/formatTime';
import { DeviceFields } from './DeviceFields';
import type { DeviceChoices } from '../../../stores/servers/DevicePresetStore';
import type { PairingRequest } from '../../../types/messages';

const ACCEPT_EFFECTS = {
  server: 'get its alarms and see its map, team and devices',
  alarm: 'be alerted when it trips',
  switch: 'turn it on and off from here',
  storage: 'see how full it is, and its upkeep',
};

export interface PairingChoices extends DeviceChoices {
  isShared?: boolean;
}

interface PairingPromptProps {
  request: PairingRequest;
  /** Starts at 1, and counts the requests decided since the queue was empty. */
  position: number;
  requestCount: number;
  choices: PairingChoices;
  onChange: (changes: PairingChoices) => void;
}

export const PairingPrompt = observer(function PairingPrompt({
  request,
  position,
  requestCount,
  choices: { isShared = true, ...choices },
  onChange,
}: PairingPromptProps) {
  const { pairings, servers, squad, scheduler, services } = useStores();
  const { gameServer, device } = request;
  const pressGuard = usePressGuard();
  const deviceName = normalizeText(choices.name ?? '');
  const nameError = deviceName
    ? getFieldError(deviceNameSchema, deviceName, 'name')
    : null;
  // The prompt stays mounted while the sheet closes.
  const [isDecided, setIsDecided] = useState(false);
  const serverName = gameServer.name || 'Unnamed server';
  const address = getAddress(gameServer);
  const limitMessage = pairings.getLimitMessage(request);
  const clock = {
    currentTime: scheduler.getTime(),
    uses24HourClock: services.system.uses24HourClock(),
  };
  const time = `${formatDay(request.occurredAt, clock)}, ${formatTimeWithSeconds(request.occurredAt, clock)}`;

  function decideRequest(isAccepted: boolean): void {
    setIsDecided(true);
    if (isAccepted) {
      pairings.acceptRequest(request, {
        isShared: squad.squad !== null && isShared,
        deviceChoices: { ...choices, name: deviceName },
      });
    } else {
      pairings.declineRequest(request);
    }
  }

  return (
    <View style={[styles.prompt, pressGuard]}>
      <View style={styles.header}>
        <IconTile
          icon={device ? DEVICE_ICONS[device.type] : 'link-outline'}
          tone="brand"
          size={52}
        />
        <View style={styles.headerText}>
          <Typography variant="caption" color="textSecondary">
            {joinParts(
              requestCount > 1
                ? `Request ${position} of ${requestCount}`
                : 'Pairing request',
              time,
            )}
          </Typography>
          <Typography role="heading" variant="heading" numberOfLines={2}>
            {device?.name ?? serverName}
          </Typography>
        </View>
      </View>
      <Typography color="textSecondary">
        {device
          ? `The game asked to pair this device on ${serverName}.`
          : 'The game asked to pair this server.'}{' '}
        Accept to {ACCEPT_EFFECTS[device?.type ?? 'server']}.
      </Typography>
      {device && (
        <DeviceFields
          gameServer={gameServer}
          device={device}
          choices={choices}
          nameError={nameError}
          onChange={onChange}
        />
      )}
      {request.origin === 'webhook' && (
        <Banner
          tone="warning"
          icon="warning-outline"
          title="Sent through your alert link"
          message={`Accept only if you expected it.${address ? ` Its address is ${address}.` : ''}`}
        />
      )}
      {squad.squad && !servers.findPairedServer(gameServer) && (
        <ListCard>
          <ToggleRow
            title="Share with squad"
            subtitle="Raids here wake them too"
            value={isShared}
            onValueChange={(value) => onChange({ isShared: value })}
          />
        </ListCard>
      )}
      <ErrorBanner message={limitMessage} />
      <ButtonRow>
        <Button
          label="Decline"
          variant="secondary"
          disabled={isDecided}
          onPress={() => decideRequest(false)}
        />
        <Button
          label="Accept"
          disabled={isDecided || limitMessage !== null || nameError !== null}
          onPress={() => decideRequest(true)}
        />
      </ButtonRow>
    </View>
  );
});

const styles = StyleSheet.create({
  prompt: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerText: { flex: 1 },
});
