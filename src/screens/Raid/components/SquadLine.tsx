import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { summarizeResponses } from '../describeSquadResponses';
import type { Raid } from '../../../types/raid';

const MAX_AVATAR_COUNT = 2;

export const SquadLine = observer(function SquadLine({ raid }: { raid: Raid }) {
  const teammates = useStores().squadRaids.getTeammates(raid);
  const respondents = teammates.filter(({ response }) => response !== null);
  if (teammates.length === 0) {
    return null;
  }
  const avatars = (
    <View style={styles.avatars}>
      {respondents
        .slice(0, MAX_AVATAR_COUNT)
        .map(({ memberId, displayName }) => (
          <View key={memberId} style={styles.avatar}>
            <Avatar name={displayName} isSelf={false} />
          </View>
        ))}
    </View>
  );
  return (
    <ListCard>
      <ListRow
        leading={
          respondents.length > 0 ? (
            avatars
          ) : (
            <IconTile icon="people-outline" isRound />
          )
        }
        {...summarizeResponses(teammates)}
      />
    </ListCard>
  );
});

const styles = StyleSheet.create({
  avatars: { flexDirection: 'row', paddingRight: SPACING.md },
  avatar: { marginRight: -SPACING.md },
});
