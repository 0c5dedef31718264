import {
  MAX_MARKER_LABEL_LENGTH,
  MAX_MARKER_NOTE_LENGTH,
} from '@breachbell/domain';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { TextField } from '../../../components/TextField';
import { Toggle } from '../../../components/Toggle';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { ColorPicker, IconPicker } from './MarkerPickers';
import { OverflowHint } from './OverflowHint';
import type {
  MarkerEditorStore,
  TextFieldName,
} from '../../../stores/map/MarkerEditorStore';
import type { ComponentRef } from 'react';

/** Less hidden content than this is only a field's padding. */
const MIN_HINTED_HEIGHT = 12;

type ScrollViewRef = ComponentRef<typeof ScrollView>;

/** The label is the first field, and the note is the last. */
function scrollToField(scrollView: ScrollViewRef | null, name: TextFieldName) {
  if (name === 'label') {
    scrollView?.scrollTo({ y: 0, animated: false });
  } else {
    scrollView?.scrollToEnd({ animated: false });
  }
}

export const MarkerFields = observer(function MarkerFields({
  editor,
}: {
  editor: MarkerEditorStore;
}) {
  const { squad } = useStores().squad;
  const scrollRef = useRef<ScrollViewRef>(null);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [scrollOffset, setScrollOffset] = useState(0);
  const hiddenHeight = contentHeight - scrollOffset - visibleHeight;
  const { draft, activeField } = editor;
  useEffect(
    () => scrollToField(scrollRef.current, activeField.name),
    [activeField],
  );

  return (
    <View style={styles.frame}>
      <ScrollView
        ref={scrollRef}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setScrollOffset(nativeEvent.contentOffset.y)
        }
        onContentSizeChange={(_, height) => setContentHeight(height)}
        onLayout={({ nativeEvent }) => {
          setVisibleHeight(nativeEvent.layout.height);
          // The keyboard shrinks this view after the field has received the focus.
          scrollToField(scrollRef.current, activeField.name);
        }}
      >
        <TextField
          label="Label"
          placeholder="Main base"
          value={draft.label}
          maxCharacterCount={MAX_MARKER_LABEL_LENGTH}
          errorMessage={editor.labelError}
          onChangeText={(label) => editor.updateDraft({ label })}
          onFocus={() => editor.setActiveField('label')}
        />
        <ColorPicker
          selectedIndex={draft.colour}
          onSelect={(colour) => editor.updateDraft({ colour })}
        />
        <IconPicker
          selectedIndex={draft.icon}
          colorIndex={draft.colour}
          onSelect={(icon) => editor.updateDraft({ icon })}
        />
        <TextField
          label="Note"
          placeholder="Optional"
          multiline
          submitBehavior="blurAndSubmit"
          value={draft.note}
          maxCharacterCount={MAX_MARKER_NOTE_LENGTH}
          errorMessage={editor.noteError}
          onChangeText={(note) => editor.updateDraft({ note })}
          onFocus={() => editor.setActiveField('note')}
        />
        {squad && (
          <View style={styles.sharing}>
            <Typography
              aria-hidden
              variant="bodyStrong"
              style={styles.sharingText}
            >
              Share with squad
            </Typography>
            <Toggle
              label="Share with squad"
              value={draft.isShared}
              onValueChange={(isShared) => editor.updateDraft({ isShared })}
            />
          </View>
        )}
      </ScrollView>
      {hiddenHeight > MIN_HINTED_HEIGHT && <OverflowHint />}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { flexShrink: 1 },
  fields: { gap: SPACING.sm },
  sharing: { flexDirection: 'row', alignItems: 'center' },
  sharingText: { flex: 1 },
});
