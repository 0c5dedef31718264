import { observer } from 'mobx-react-lite';
import { Confirmation } from '../../../components/Confirmation';
import { DiscardConfirmation } from '../../../components/DiscardConfirmation';
import { MarkerForm } from './MarkerForm';
import type { MarkerFormProps } from './MarkerForm';

export const MarkerEditor = observer(function MarkerEditor(
  formProps: MarkerFormProps,
) {
  const { editor, server } = formProps;
  const { label, isShared } = editor.initialDraft;
  const returnToForm = () => editor.setPendingConfirmation(null);
  switch (editor.pendingConfirmation) {
    case 'delete':
      return (
        <Confirmation
          title={`Delete “${label}”?`}
          message={
            isShared
              ? "It leaves your squad's maps too. This can't be undone."
              : "This can't be undone."
          }
          confirmLabel="Delete"
          onConfirm={() => editor.deleteMarker(server)}
          onCancel={returnToForm}
        />
      );
    case 'discard':
      return (
        <DiscardConfirmation
          onDiscard={() => editor.closeEditor()}
          onCancel={returnToForm}
        />
      );
    case null:
      return <MarkerForm {...formProps} />;
  }
});
