import { convertOptionalTime } from './scalars';
import type { DeviceState } from '../gameData';
import type { AppEntityPayload } from '../generated/companion';

// The protocol has no container type; only a tool cupboard has this capacity.
const TOOL_CUPBOARD_CAPACITY = 29;

export function convertStorage(
  payload: AppEntityPayload,
): DeviceState['storage'] {
  const upkeepExpiresAt = convertOptionalTime(payload.protectionExpiry);
  return {
    usedSlotCount: payload.items.length,
    capacity: Math.max(0, payload.capacity),
    isToolCupboard:
      payload.capacity === TOOL_CUPBOARD_CAPACITY ||
      payload.hasProtection ||
      upkeepExpiresAt !== null,
    upkeepExpiresAt,
  };
}
