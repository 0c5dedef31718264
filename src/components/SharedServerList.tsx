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
