import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useStores } from '../hooks/useStores';
import { formatCount, joinParts } from '../utils/formatText';
import { IconTile } from './IconTile';
import { LinkRow } from './ListRow';
import type { TileTone } from './IconTile';

export const SquadRow = observer(function SquadRow({
  tone,
}: {
  tone?: TileTone;
}) {
  const { squad } = useStores().squad;
  const navigation = useNavigation();
  return (
    <LinkRow
      leading={<IconTile icon="people-outline" tone={tone} />}
      title="Squad"
      subtitle={
        squad
          ? joinParts(squad.name, formatCount(squad.members.length, 'player'))
          : 'Let one alarm wake the whole team'
      }
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Squad' }, { pop: true })
      }
    />
  );
});
