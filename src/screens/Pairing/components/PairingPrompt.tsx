import {
  deviceNameSchema,
  getAddress,
  MAX_DEVICE_NAME_LENGTH,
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
import { TextField } from '../../../components/TextField';
import { ToggleRow } from '../../../components/Toggle';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { getFieldError, joinParts } from '../../../utils/formatText';
import { formatAge } from '../../../utils/formatTime';
import type { PairingRequest } from '../../../types/messages';

const ACCEPT_EFFECTS = {
  server: 'get its alarms and see its map, team and devices',
  alarm: 'be woken when it trips',
  switch: 'turn it on and off from here',
  storage: 'see how full it is, and its upkeep',
};

interface PairingPromptProps {
  request: PairingRequest;
  laterRequestCount: number;
}

export const PairingPrompt = observer(function PairingPrompt({
  request,
  laterRequestCount,
}: PairingPromptProps) {
  const { pairings, servers, squad, scheduler } = useStores();
  const { gameServer, device } = request;
  const [isShared, setIsShared] = useState(true);
  const [nameInput, setNameInput] = useState('');
  const deviceName = normalizeText(nameInput);
  const nameError = deviceName
    ? getFieldError(deviceNameSchema, deviceName, 'name')
    : null;
  // The prompt stays mounted while the sheet closes.
  const [isDecided, setIsDecided] = useState(false);
  const serverName = gameServer.name || 'Unnamed server';
  const address = getAddress(gameServer);
  const limitMessage = pairings.getLimitMessage(request);
  const age = formatAge(request.occurredAt, {
    currentTime: scheduler.getTime(),
  });

  function decideRequest(isAccepted: boolean): void {
    setIsDecided(true);
    if (isAccepted) {
      pairings.acceptRequest(request, {
        isShared: squad.squad !== null && isShared,
        deviceName,
      });
    } else {
      pairings.declineRequest(request);
    }
  }

  return (
    <>
      <View style={styles.header}>
        <IconTile
          icon={device ? DEVICE_ICONS[device.type] : 'link-outline'}
          tone="brand"
          size={52}
        />
        <View style={styles.headerText}>
          <Typography variant="caption" color="textSecondary">
            {joinParts(
              'Pairing request',
              age,
              laterRequestCount > 0 && `${laterRequestCount} more`,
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
        <TextField
          label="Name (optional)"
          placeholder={device.name}
          maxCharacterCount={MAX_DEVICE_NAME_LENGTH}
          value={nameInput}
          errorMessage={nameError}
          onChangeText={setNameInput}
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
            onValueChange={setIsShared}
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
    </>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headerText: { flex: 1 },
});
