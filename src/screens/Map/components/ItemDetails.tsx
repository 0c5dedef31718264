import { observer } from 'mobx-react-lite';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Hint } from '../../../components/Hint';
import { MemberBadge } from '../../../components/MemberBadge';
import { SheetHeader } from '../../../components/SheetHeader';
import { Typography } from '../../../components/Typography';
import { STATUS_LABELS } from '../../../stores/map/mapItems';
import { useMemberContext } from '../../Team/useMemberContext';
import { describeMapItem } from '../describeMapItem';
import { ItemSymbol } from './MarkerSymbol';
import type { MapItem } from '../../../stores/map/mapItems';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';

function StatusBanner({ item }: { item: MapItem }) {
  if (item.status === 'queued') {
    return (
      <Banner
        tone="warning"
        icon="cloud-upload-outline"
        title={STATUS_LABELS.queued}
        message="It's saved on this phone, and syncs when you're back online."
      />
    );
  }
  if (item.status === 'rejected' && item.kind === 'ownMarker') {
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        title={STATUS_LABELS.rejected}
        message={`${item.refusalMessage} It's on this phone only until you save it again.`}
      />
    );
  }
  return (
    item.status === 'wiped' && (
      <Banner
        tone="warning"
        icon="refresh-outline"
        title="From the last wipe"
      />
    )
  );
}

interface ItemDetailsProps {
  store: MapScreenStore;
  item: MapItem;
}

export const ItemDetails = observer(function ItemDetails({
  store,
  item,
}: ItemDetailsProps) {
  const context = useMemberContext(store.server);
  const member = item.kind === 'player' && item.member;
  return (
    <>
      <SheetHeader
        leading={<ItemSymbol item={item} />}
        title={item.title}
        subtitle={describeMapItem(item, context)}
        trailing={
          member && <MemberBadge member={member} isLive={context.isLive} />
        }
        onClose={() => store.requestSheetClose()}
      />
      {'marker' in item && item.marker.note !== '' && (
        <Typography>{item.marker.note}</Typography>
      )}
      <StatusBanner item={item} />
      {item.kind === 'squadMarker' && (
        <Hint text={`Only ${item.marker.authorName} can change this marker.`} />
      )}
      {item.kind === 'note' && (
        <Hint text="Notes can only be changed in the game." />
      )}
      {item.kind === 'ownMarker' && (
        <Button
          label="Edit marker"
          icon="create-outline"
          onPress={() => store.editMarker(item.marker)}
        />
      )}
    </>
  );
});
