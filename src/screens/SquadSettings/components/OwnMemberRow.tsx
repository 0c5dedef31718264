import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { BottomSheet } from '../../../components/BottomSheet';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { useSheetDiscardGuard } from '../../../hooks/useDiscardGuard';
import { DisplayNameForm } from './DisplayNameForm';
import type { SquadMember } from '../../../types/squad';

export function OwnMemberRow({
  member: { displayName },
}: {
  member: SquadMember;
}) {
  // Held here, because the sheet unmounts while the Raid screen is in front.
  const [nameDraft, setNameDraft] = useState<string | null>(null);
  const closeSheet = () => setNameDraft(null);
  const { requestClose, discardConfirmation } = useSheetDiscardGuard(
    nameDraft !== displayName,
    closeSheet,
  );
  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} isSelf />}
        title={displayName}
        isTitleTruncated
        subtitle="You"
        trailing={
          <IconButton
            icon="pencil-outline"
            label="Change your name"
            onPress={() => setNameDraft(displayName)}
          />
        }
      />
      <BottomSheet onClose={requestClose}>
        {nameDraft !== null &&
          (discardConfirmation ?? (
            <DisplayNameForm
              name={nameDraft}
              onNameChange={setNameDraft}
              onClose={closeSheet}
            />
          ))}
      </BottomSheet>
    </>
  );
}
