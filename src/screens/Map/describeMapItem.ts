import { joinParts } from '../../utils/formatText';
import { describeMember, getLocationLabel } from '../Team/describeMember';
import type { MapItem } from '../../stores/map/mapItems';
import type { MemberContext } from '../Team/describeMember';

function describeKind(item: MapItem): string {
  switch (item.kind) {
    case 'player':
      return 'Player';
    case 'ownMarker':
      return joinParts('Your marker', item.marker.isShared && 'Shared');
    case 'squadMarker':
      return `Shared by ${item.marker.authorName}`;
    case 'note':
      return item.note.isLeaderNote ? "Team leader's note" : 'In-game note';
    case 'event':
      return 'Event';
    case 'vending':
      return 'Vending machine';
    case 'monument':
      return 'Monument';
  }
}

/** Returns where and what `item` is, in the player's words. */
export function describeMapItem(item: MapItem, context: MemberContext): string {
  return item.kind === 'player' && item.member
    ? describeMember(item.member, context)
    : joinParts(getLocationLabel(item, context.server), describeKind(item));
}
