import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '../../../components/Card';
import { LinkRow } from '../../../components/ListRow';
import { SheetHeader } from '../../../components/SheetHeader';
import { TextButton } from '../../../components/TextButton';
import { useMemberContext } from '../../Team/useMemberContext';
import { describeMapItem } from '../describeMapItem';
import { ItemSymbol } from './MarkerSymbol';
import type { MapItem } from '../../../stores/map/mapItems';
import type { MapScreenStore } from '../../../stores/map/MapScreenStore';

const PAGE_SIZE = 20;

interface ItemChooserProps {
  store: MapScreenStore;
  items: MapItem[];
}

/** Lists the items whose symbols cover each other. */
export const ItemChooser = observer(function ItemChooser({
  store,
  items,
}: ItemChooserProps) {
  const context = useMemberContext(store.server);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <SheetHeader
        title={`${items.length} at this spot`}
        onClose={() => store.requestSheetClose()}
      />
      <ListCard>
        {items.slice(0, rowCount).map((item) => (
          <LinkRow
            key={item.id}
            leading={
              <View style={styles.symbol}>
                <ItemSymbol item={item} />
              </View>
            }
            title={item.title}
            isTitleTruncated
            subtitle={describeMapItem(item, context)}
            onPress={() => store.selectItems([item])}
          />
        ))}
      </ListCard>
      {items.length > rowCount && (
        <TextButton
          label="Show more"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  symbol: { width: 32, alignItems: 'center' },
});
