import { MAX_LABEL_LENGTH, sanitizeGameText } from '../text';
import type { AppMonument } from '../generated/companion';

const MAX_TOKEN_LENGTH = 512;

const UNLABELED_TOKENS = ['DungeonBase', 'Monument'];
export const TRAIN_TUNNEL_NAME = 'Train Tunnel';

const NAMES_BY_TOKEN = new Map([
  ['AbandonedMilitaryBase', 'Abandoned Military Base'],
  ['airfield_display_name', 'Airfield'],
  ['apartmentcomplex', 'Apartment Complex'],
  ['arctic_base_a', 'Arctic Research Base'],
  ['arctic_base_b', 'Arctic Research Base'],
  ['bandit_camp', 'Bandit Camp'],
  ['dome_monument_name', 'The Dome'],
  ['excavator', 'Giant Excavator Pit'],
  ['ferryterminal', 'Ferry Terminal'],
  ['fishing_village_display_name', 'Fishing Village'],
  ['gas_station', "Oxum's Gas Station"],
  ['harbor_display_name', 'Harbor'],
  ['harbor_2_display_name', 'Harbor'],
  ['jungle_ziggurat', 'Jungle Ziggurat'],
  ['junkyard_display_name', 'Junkyard'],
  ['large_fishing_village_display_name', 'Large Fishing Village'],
  ['large_oil_rig', 'Large Oil Rig'],
  ['launchsite', 'Launch Site'],
  ['lighthouse_display_name', 'Lighthouse'],
  ['military_tunnels_display_name', 'Military Tunnel'],
  ['mining_outpost_display_name', 'Mining Outpost'],
  ['mining_quarry_hqm_display_name', 'HQM Quarry'],
  ['mining_quarry_stone_display_name', 'Stone Quarry'],
  ['mining_quarry_sulfur_display_name', 'Sulfur Quarry'],
  ['missile_silo_monument', 'Missile Silo'],
  ['oil_rig_small', 'Oil Rig'],
  ['outpost', 'Outpost'],
  ['power_plant_display_name', 'Power Plant'],
  ['radtown', 'Radtown'],
  ['satellite_dish_display_name', 'Satellite Dish'],
  ['sewer_display_name', 'Sewer Branch'],
  ['stables_a', 'Ranch'],
  ['stables_b', 'Large Barn'],
  ['supermarket', 'Abandoned Supermarket'],
  ['swamp_c', 'Abandoned Cabins'],
  ['train_tunnel_display_name', TRAIN_TUNNEL_NAME],
  ['train_tunnel_link_display_name', TRAIN_TUNNEL_NAME],
  ['train_yard_display_name', 'Train Yard'],
  ['underwater_lab', 'Underwater Lab'],
  ['water_treatment_plant_display_name', 'Water Treatment Plant'],
]);

function deriveName(token: string): string {
  if (token.includes('swamp')) {
    return 'Swamp';
  }
  if (token.includes('underwater_lab')) {
    return 'Underwater Lab';
  }
  // Some monuments send the path of their prefab. A final letter is a variant.
  return token
    .slice(token.lastIndexOf('/') + 1)
    .replace(/(?:_display_name|_name|\.prefab)$/, '')
    .replace(/_[a-z]$/, '')
    .split(/[_\s-]+/)
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ');
}

/** Returns null for a monument that the game's own map does not label. */
export function getMonumentName(monument: AppMonument): string | null {
  const token = (monument.token ?? '').slice(0, MAX_TOKEN_LENGTH);
  if (monument.isCustomName) {
    return sanitizeGameText(token, MAX_LABEL_LENGTH) || null;
  }
  if (
    UNLABELED_TOKENS.includes(token) ||
    token.includes('underwater-lab-base')
  ) {
    return null;
  }
  const name = NAMES_BY_TOKEN.get(token) ?? deriveName(token);
  return sanitizeGameText(name, MAX_LABEL_LENGTH) || null;
}
