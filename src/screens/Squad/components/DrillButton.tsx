import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Confirmation } from '../../../components/Confirmation';
import { useClock } from '../../../hooks/useClock';
import { useStores } from '../../../hooks/useStores';
import { formatList } from '../../../utils/formatText';
import type { Squad } from '../../../types/squad';

export const DrillButton = observer(function DrillButton({
  squad,
}: {
  squad: Squad;
}) {
  const { drills, raids, ui } = useStores();
  const navigation = useNavigation();
  const { currentTime } = useClock();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = () => setIsConfirming(false);
  const teammateNames = squad.members
    .filter(({ isSelf }) => !isSelf)
    .map(({ displayName }) => displayName);

  function requestDrill(): void {
    if (raids.getActiveRaids(currentTime).length > 0) {
      ui.showToast('A drill has to wait until the raid is over.');
    } else {
      setIsConfirming(true);
    }
  }

  async function startDrill(): Promise<void> {
    await drills.startDrill();
    closeSheet();
    // A raid can have opened its screen during the request.
    if (navigation.isFocused()) {
      navigation.navigate('Drill');
    }
  }

  return (
    <>
      <Button
        label="Run a drill"
        variant="secondary"
        icon="megaphone-outline"
        onPress={requestDrill}
      />
      <BottomSheet onClose={closeSheet}>
        {isConfirming && (
          <Confirmation
            title="Ring the squad now?"
            message={`It wakes ${formatList(teammateNames)} as loudly as a raid. They see that it's a drill, and you see who answers.`}
            confirmLabel="Start the drill"
            confirmVariant="primary"
            onConfirm={startDrill}
            onCancel={closeSheet}
          />
        )}
      </BottomSheet>
    </>
  );
});
