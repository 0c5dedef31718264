import { findServerForAlarm } from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { useStores } from '../../../hooks/useStores';
import { isServerSilenced } from '../../../services/alerts/snooze';
import { isDevice } from '../../../types/device';
import { hasCredentials } from '../../../types/server';
import type { AccountStores } from '../../../stores/AccountStores';
import type { Server } from '../../../types/server';
import type { Clock } from '../../../utils/formatTime';

/** A member without paired alarms may have the same ones in the Rust+ app. */
function findAffectedMembers(
  { squadStatus, alarmTest }: AccountStores,
  server: Server,
) {
  const source = squadStatus.alarmSources?.find(({ gameServer }) =>
    findServerForAlarm([server], gameServer),
  );
  const alarms = alarmTest.getAlarms(server.id);
  const otherMembers = source?.members.filter(({ isSelf }) => !isSelf) ?? [];
  const certainMembers = otherMembers.filter(({ alarmEntityIds }) =>
    alarms.some(
      (alarm) => isDevice(alarm) && alarmEntityIds.includes(alarm.entityId),
    ),
  );
  const possibleMembers = otherMembers.filter(
    (member) =>
      !certainMembers.includes(member) &&
      member.watchedBy !== null &&
      (member.alarmEntityIds.length === 0 || !alarms.every(isDevice)),
  );
  return { certainMembers, possibleMembers };
}

function getWarnings(stores: AccountStores, server: Server, clock: Clock) {
  const { alarmTest, connections, notificationListener, squad } = stores;
  const { certainMembers, possibleMembers } = findAffectedMembers(
    stores,
    server,
  );
  const listNames = (members: typeof certainMembers) =>
    members.map(({ displayName }) => displayName).join(', ');
  return [
    alarmTest.hasActiveRaid(server.id) && {
      title: 'A raid is under way',
      message:
        'No test runs during a raid. If it was only you, answer it with “False alarm”.',
    },
    certainMembers.length > 0 && {
      title: `Also paired by ${listNames(certainMembers)}`,
      message:
        'Their own phones will ring, and can wake the squad. Warn them first.',
    },
    possibleMembers.length > 0 && {
      title: `Also watched by ${listNames(possibleMembers)}`,
      message: 'If they paired the same alarm, their own phones will ring.',
    },
    alarmTest.isTesting(server.id) &&
      alarmTest.lease.hasRenewalFailed &&
      (squad.squad !== null || stores.forwarding.isEnabled) && {
        title: "Can't reach Breachbell's service",
        message:
          "It doesn't know of this test, so it may wake your squad or be forwarded.",
      },
    hasCredentials(server) &&
      !connections.isLive(server) && {
        title: 'Not connected to this server',
        message: "An alarm that Breachbell can't recognise rings as a raid.",
      },
    !hasCredentials(server) &&
      !notificationListener.isListening && {
        title: "Rust+ app alerts aren't working",
        message: 'No alarm can arrive. Fix them under Alerts.',
      },
    isServerSilenced(server, clock.currentTime) && {
      title: server.alarmsEnabled ? 'This server is snoozed' : 'Alarms are off',
      message: "The test works, but a real raid here won't wake you.",
    },
  ].filter((warning) => warning !== false);
}

interface TestWarningsProps {
  server: Server;
  clock: Clock;
}

export const TestWarnings = observer(function TestWarnings({
  server,
  clock,
}: TestWarningsProps) {
  return getWarnings(useStores(), server, clock).map((warning) => (
    <Banner
      key={warning.title}
      tone="warning"
      icon="warning-outline"
      {...warning}
    />
  ));
});
