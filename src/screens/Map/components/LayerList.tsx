import { observer } from 'mobx-react-lite';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { SheetHeader } from '../../../components/SheetHeader';
import { ToggleRow } from '../../../components/Toggle';
import { useStores } from '../../../hooks/useStores';
import type { IconName } from '../../../components/Icon';
import type { MapLayer } from '../../../stores/map/mapLayers';

const LAYERS: { layer: MapLayer; title: string; icon: IconName }[] = [
  { layer: 'player', title: 'Team', icon: 'people-outline' },
  { layer: 'ownMarker', title: 'My markers', icon: 'flag-outline' },
  { layer: 'squadMarker', title: 'Squad markers', icon: 'megaphone-outline' },
  { layer: 'note', title: 'In-game notes', icon: 'pin-outline' },
  { layer: 'monument', title: 'Monuments', icon: 'business-outline' },
  { layer: 'event', title: 'Events', icon: 'flame-outline' },
  { layer: 'vending', title: 'Vending machines', icon: 'cart-outline' },
  { layer: 'grid', title: 'Grid', icon: 'grid-outline' },
];

export const LayerList = observer(function LayerList({
  onClose,
}: {
  onClose: () => void;
}) {
  const { maps, squad } = useStores();
  const availableLayers = LAYERS.filter(
    ({ layer }) => layer !== 'squadMarker' || squad.squad !== null,
  );
  return (
    <>
      <SheetHeader title="Layers" onClose={onClose} />
      <ListCard>
        {availableLayers.map(({ layer, title, icon }) => (
          <ToggleRow
            key={layer}
            leading={<IconTile icon={icon} />}
            title={title}
            value={maps.isLayerVisible(layer)}
            onValueChange={(value) => maps.setLayerVisible(layer, value)}
          />
        ))}
      </ListCard>
    </>
  );
});
