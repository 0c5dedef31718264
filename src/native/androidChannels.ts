import { Platform } from 'react-native';
import notifee, { AndroidImportance } from 'react-native-notify-kit';
import type { AlertPlatform } from './alertPlatform';
import type { NotificationStyle } from '../types/notification';
import type { SoundId } from '../types/sound';
import type { AndroidChannel } from 'react-native-notify-kit';

const ANDROID_17_API_LEVEL = 37;
const RAID_CHANNEL_PREFIX = 'raid_';

// A channel's settings are immutable. To change them, increase its ID's suffix.
const CHANNELS = {
  raid: {
    id: `${RAID_CHANNEL_PREFIX}v1`,
    name: 'Raid alarms',
    vibration: false,
  },
  soundAndVibration: {
    id: 'event_sound_vibration_v1',
    name: 'Other alerts with sound and vibration',
    sound: 'default',
    vibration: true,
  },
  sound: {
    id: 'event_sound_v1',
    name: 'Other alerts with sound',
    sound: 'default',
    vibration: false,
  },
  vibration: {
    id: 'event_vibration_v1',
    name: 'Other alerts with vibration',
    vibration: true,
  },
  silent: { id: 'event_silent_v1', name: 'Silent alerts', vibration: false },
} satisfies Record<string, AndroidChannel>;

function selectChannel(style: NotificationStyle): AndroidChannel {
  if (style.type === 'alarm') {
    return CHANNELS.raid;
  }
  if (style.sound) {
    return style.vibration ? CHANNELS.soundAndVibration : CHANNELS.sound;
  }
  return style.vibration ? CHANNELS.vibration : CHANNELS.silent;
}

/**
 * Returns the sound that the notification itself must loop, if any. Android 17
 * can mute the alarm player in the background without reporting an error.
 */
export function getLoopingSoundId(style: NotificationStyle): SoundId | null {
  return style.type === 'alarm' &&
    (style.playsOwnSound || Number(Platform.Version) >= ANDROID_17_API_LEVEL)
    ? style.soundId
    : null;
}

/** Creates the channel for `style` if it is missing, and returns its ID. */
export async function registerChannel(
  platform: AlertPlatform,
  style: NotificationStyle,
): Promise<string> {
  const soundId = getLoopingSoundId(style);
  if (soundId === null) {
    return notifee.createChannel({
      ...selectChannel(style),
      importance: AndroidImportance.HIGH,
    });
  }
  const channelId = `${RAID_CHANNEL_PREFIX}alarm_${soundId}_v1`;
  const channelName = `${CHANNELS.raid.name} (${soundId.replaceAll('_', ' ')})`;
  await platform.createAlarmChannel(channelId, channelName, soundId);
  return channelId;
}

export async function isRaidChannelBlocked(): Promise<boolean> {
  const channels = await notifee.getChannels();
  return channels.some(
    ({ id, blocked }) => blocked && id.startsWith(RAID_CHANNEL_PREFIX),
  );
}
