import { raidNoteSchema } from '@breachbell/domain';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { useRequest } from '../../../hooks/useRequest';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { SPACING } from '../../../theme';
import { getFieldError } from '../../../utils/formatText';
import type { SquadRaid } from '../../../types/squad';

interface NoteFieldProps {
  squadRaid: SquadRaid;
  draft: string;
  onDraftChange: (draft: string) => void;
}

export function NoteField({ squadRaid, draft, onDraftChange }: NoteFieldProps) {
  const { squadRaids } = useStores();
  const { colors } = useTheme();
  const { runRequest, isPending, errorMessage } = useRequest();
  const sentNote = squadRaid.members.find(({ isSelf }) => isSelf)?.note;
  const isEmpty = draft.trim() === '';
  const fieldError = isEmpty
    ? null
    : getFieldError(raidNoteSchema, draft, 'note');

  function sendNote(): void {
    if (!isEmpty && !fieldError && !isPending) {
      void runRequest(async () => {
        await squadRaids.saveReport(squadRaid, { note: draft });
        onDraftChange('');
      });
    }
  }

  return (
    <TextField
      label="Note for the squad"
      isLabelHidden
      placeholder={sentNote ? `Sent: “${sentNote}”` : 'Tell the squad…'}
      returnKeyType="send"
      value={draft}
      editable={!isPending}
      errorMessage={fieldError ?? errorMessage}
      onChangeText={onDraftChange}
      onSubmitEditing={sendNote}
      trailing={
        isPending ? (
          <ActivityIndicator color={colors.textPrimary} />
        ) : (
          <IconButton
            icon="send-outline"
            label="Send the note"
            onPress={sendNote}
            style={styles.sendButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ sendButton: { marginRight: -SPACING.sm } });
