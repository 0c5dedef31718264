import { convertOptionalTime } from './scalars';
import type { DeviceState } from '../gameData';
import type { AppEntityPayload } from '../generated/companion';

// The protocol has no container type; only a tool cupboard has this capacity.
const TOOL_CUPBOARD_CAPACITY = 29;

export function convertStorage(
  payload: AppEntityPayload,
): DeviceState['storage'] {
  // A monitor without power has capacity 0, and its other fields mean nothing.
  if (payload.capacity <= 0) {
    return {
      usedSlotCount: 0,
      capacity: 0,
      isToolCupboard: false,
      upkeepExpiresAt: null,
    };
  }
  const upkeepExpiresAt = convertOptionalTime(payload.protectionExpiry);
  return {
    usedSlotCount: payload.items.length,
    capacity: payload.capacity,
    isToolCupboard:
      payload.capacity === TOOL_CUPBOARD_CAPACITY ||
      payload.hasProtection ||
      upkeepExpiresAt !== null,
    upkeepExpiresAt,
  };
}
