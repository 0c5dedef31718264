import { observer } from 'mobx-react-lite';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '../../../components/Badge';
import { SHEET_FRAME_HEIGHT } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { SheetHeader } from '../../../components/SheetHeader';
import { getPositionError } from '../../../stores/map/MarkerEditorStore';
import { SPACING } from '../../../theme';
import { getLocationLabel } from '../../Team/describeMember';
import { useKeyboardHeight } from '../useKeyboardHeight';
import { MarkerFields } from './MarkerFields';
import type { ServerProps } from '../../../navigation/withServer';
import type { MarkerEditorStore } from '../../../stores/map/MarkerEditorStore';

/** The part of the map that stays uncovered, for the edited pin. */
const PIN_AREA_HEIGHT = 96;
/** The header, one field and the buttons. They take precedence over the pin. */
const MIN_FORM_HEIGHT = 230;

export interface MarkerFormProps extends ServerProps {
  editor: MarkerEditorStore;
  /** Receives the height that the sheet and the keyboard cover together. */
  onHeightChange: (sheetHeight: number) => void;
}

/** Only the fields scroll, so Save is visible on every screen and keyboard. */
export const MarkerForm = observer(function MarkerForm({
  editor,
  server,
  onHeightChange,
}: MarkerFormProps) {
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const frameHeight = SHEET_FRAME_HEIGHT + insets.bottom + useKeyboardHeight();
  const maxHeight = Math.max(
    windowHeight - insets.top - PIN_AREA_HEIGHT - frameHeight,
    MIN_FORM_HEIGHT,
  );
  const isNew = editor.initialDraft.id === null;
  const location = getLocationLabel(editor.draft, server);

  return (
    <View
      style={{ maxHeight }}
      onLayout={({ nativeEvent }) =>
        onHeightChange(nativeEvent.layout.height + frameHeight)
      }
    >
      <SheetHeader
        title={isNew ? 'New marker' : 'Edit marker'}
        trailing={
          location !== null && (
            <Badge label={location} tone="neutral" icon="grid-outline" />
          )
        }
        onClose={() => editor.requestClose()}
      />
      <ErrorBanner message={getPositionError(editor.draft, server)} />
      <MarkerFields editor={editor} />
      <View style={styles.buttons}>
        {!isNew && (
          <Button
            label="Delete"
            icon="trash-outline"
            variant="danger"
            onPress={() => editor.setPendingConfirmation('delete')}
          />
        )}
        <Button
          label="Save"
          style={styles.saveButton}
          onPress={() => editor.saveMarker(server)}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.md },
  saveButton: { flex: 1 },
});
