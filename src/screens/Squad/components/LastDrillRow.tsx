import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { LinkRow } from '../../../components/ListRow';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { joinParts } from '../../../utils/formatText';
import { formatAge } from '../../../utils/formatTime';
import { describeDrillResult } from '../../Drill/describeDrill';

export const LastDrillRow = observer(function LastDrillRow() {
  const drill = useStores().drills.latestDrill;
  const navigation = useNavigation();
  const clock = useClock();
  return (
    drill && (
      <ListCard>
        <LinkRow
          leading={<IconTile icon="megaphone-outline" />}
          title="Last drill"
          subtitle={joinParts(
            describeDrillResult(drill),
            formatAge(drill.startedAt, clock),
          )}
          onPress={() => navigation.navigate('Drill')}
        />
      </ListCard>
    )
  );
});
