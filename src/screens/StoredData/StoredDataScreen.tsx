import { ListCard } from '../../components/Card';
import { StackHeader } from '../../components/Header';
import { Hint } from '../../components/Hint';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';

const SECTIONS = [
  {
    title: 'Only on this phone',
    rows: [
      {
        icon: 'key-outline',
        title: 'Your game sign-in',
        subtitle:
          'Kept in secure storage and sent only to Facepunch. Breachbell never sees your Steam password.',
      },
      {
        icon: 'notifications-outline',
        title: 'Rust+ app alerts',
        subtitle:
          "If you turn them on, Breachbell reads no other app's notifications. It keeps Rust+'s alarms and deaths like any other alarm, and discards the rest, pairings included.",
      },
      {
        icon: 'time-outline',
        title: 'History and settings',
        subtitle: 'With the saved maps and your team’s last positions.',
      },
    ],
  },
  {
    title: "On Breachbell's service",
    rows: [
      {
        icon: 'person-outline',
        title: 'An anonymous account',
        subtitle: 'With your servers, devices, markers and alert link.',
      },
      {
        icon: 'lock-closed-outline',
        title: 'Pairing keys',
        subtitle:
          'Your Steam ID and an encrypted pairing key, only for servers that the service connects to for you.',
      },
      {
        icon: 'notifications-outline',
        title: 'Recent alarms',
        subtitle: 'So that one reaches you after your phone was offline.',
      },
      {
        icon: 'paper-plane-outline',
        title: 'Your forwarding address',
        subtitle: 'Encrypted, and only if you use Forward raids.',
      },
    ],
  },
  {
    title: 'Seen by your squad',
    rows: [
      {
        icon: 'megaphone-outline',
        title: 'Only what you share',
        subtitle:
          'Your display name, whether your phone would ring, the servers you share and their raids, your answers and notes, and markers you share.',
      },
    ],
  },
] as const;

export function StoredDataScreen() {
  return (
    <ScrollScreen header={<StackHeader title="What we store" />}>
      {SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          <ListCard>
            {rows.map(({ icon, ...labels }) => (
              <ListRow
                key={icon}
                leading={<IconTile icon={icon} />}
                {...labels}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <Hint text="No ads and no analytics. The service keeps your phone's internet address for about an hour after you sign up or join a squad. An account that isn't used for 180 days is deleted. Facepunch keeps its own list of your recent Rust+ notifications, so those return if you sign in again." />
    </ScrollScreen>
  );
}
