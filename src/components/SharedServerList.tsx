import { observer } from 'mobx-react-lite';
import { useStores } from '../hooks/useStores';
import { ListCard } from './Card';
import { Section } from './Section';
import { ToggleRow } from './Toggle';
import type { Server } from '../types/server';

interface SharedServerListProps {
  isServerShared: (server: Server) => boolean;
  onChange: (server: Server, isShared: boolean) => void;
}

export const SharedServerList = observer(function SharedServerList({
  isServerShared,
  onChange,
}: SharedServerListProps) {
  const { listedServers } = useStores().servers;
  return (
    listedServers.length > 0 && (
      <Section title="Share raids from">
        <ListCard>
          {listedServers.map((server) => (
            <ToggleRow
              key={server.id}
              title={server.name}
              isTitleTruncated
              value={isServerShared(server)}
              onValueChange={(isShared) => onChange(server, isShared)}
            />
          ))}
        </ListCard>
      </Section>
    )
  );
});

interface SharedServerPickerProps {
  privateServerIds: string[];
  onChange: (privateServerIds: string[]) => void;
}

/** The list in a form, where every server is shared until it is turned off. */
export function SharedServerPicker({
  privateServerIds,
  onChange,
}: SharedServerPickerProps) {
  return (
    <SharedServerList
      isServerShared={({ id }) => !privateServerIds.includes(id)}
      onChange={({ id }, isShared) =>
        onChange(
          isShared
            ? privateServerIds.filter((serverId) => serverId !== id)
            : [...privateServerIds, id],
        )
      }
    />
  );
}
