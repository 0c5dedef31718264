import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useStores } from '../hooks/useStores';
import { ListCard } from './Card';
import { IconTile } from './IconTile';
import { LinkRow } from './ListRow';

/** Offers Bedside mode on an iPhone, which needs it overnight. */
export const KeepAwakeCard = observer(function KeepAwakeCard() {
  const { phone, keepAwake } = useStores();
  const navigation = useNavigation();
  if (phone.canAlertInBackground) {
    return null;
  }
  const { isActive } = keepAwake;
  return (
    <ListCard>
      <LinkRow
        leading={
          <IconTile
            icon="bed-outline"
            tone={isActive ? 'success' : 'warning'}
          />
        }
        title={isActive ? 'Bedside mode is on' : 'Start Bedside mode'}
        subtitle={
          isActive
            ? 'Open it to change the sound or exit'
            : 'Use it every night. Its sleep sound lets a locked iPhone ring.'
        }
        onPress={() => navigation.navigate('KeepAwake')}
      />
    </ListCard>
  );
});
