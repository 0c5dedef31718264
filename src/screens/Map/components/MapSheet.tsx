import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { Confirmation } from '../../../components/Confirmation';
import { useStores } from '../../../hooks/useStores';
import { formatCount } from '../../../utils/formatText';
import { ItemChooser } from './ItemChooser';
import { ItemDetails } from './ItemDetails';
import { LayerList } from './LayerList';
import { MarkerEditor } from './MarkerEditor';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';

/** The map behind the sheet shows what the sheet is about. */
const BACKDROP_OPACITY = 0.15;

interface MapSheetProps {
  store: MapScreenStore;
  onEditorHeightChange: (sheetHeight: number) => void;
}

/** The Map's only sheet, because iOS presents one modal at a time. */
export const MapSheet = observer(function MapSheet({
  store,
  onEditorHeightChange,
}: MapSheetProps) {
  const { markers } = useStores();
  const { sheet, server, selectedItems } = store;
  const isSelectionEmpty =
    sheet?.type === 'selection' && selectedItems.length === 0;

  // Otherwise the sheet would open by itself if a removed item returned.
  useEffect(() => {
    if (isSelectionEmpty) {
      store.setSheet(null);
    }
  }, [isSelectionEmpty, store]);

  function renderSelection() {
    const [firstItem] = selectedItems;
    return selectedItems.length > 1 ? (
      <ItemChooser store={store} items={selectedItems} />
    ) : (
      firstItem && <ItemDetails store={store} item={firstItem} />
    );
  }

  function renderWipeConfirmation() {
    const markerIds = markers.getWipedMarkers(server).map(({ id }) => id);
    return (
      <Confirmation
        title="Clear the last wipe's markers?"
        message={`This removes ${formatCount(markerIds.length, 'marker')}. Newer ones stay.`}
        confirmLabel="Clear markers"
        onConfirm={() => {
          store.requestSheetClose();
          markers.deleteMarkers(server.id, markerIds);
        }}
        onCancel={() => store.requestSheetClose()}
      />
    );
  }

  function renderContent() {
    switch (sheet?.type) {
      case 'layers':
        return <LayerList onClose={() => store.requestSheetClose()} />;
      case 'selection':
        return renderSelection();
      case 'clearWipe':
        return renderWipeConfirmation();
      case 'editor':
        return (
          <MarkerEditor
            editor={sheet.editor}
            server={server}
            onHeightChange={onEditorHeightChange}
          />
        );
      case undefined:
        return null;
    }
  }

  return (
    <BottomSheet
      backdropOpacity={BACKDROP_OPACITY}
      onClose={() => store.requestSheetClose()}
    >
      {renderContent()}
    </BottomSheet>
  );
});
