import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { Button } from '../../../components/Button';
import { ListCard } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { RadioRow } from '../../../components/ListRow';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { soundIdSchema } from '../../../types/sound';
import type { SoundId } from '../../../types/sound';

export const SOUND_DESCRIPTIONS: Record<
  SoundId,
  { title: string; subtitle: string }
> = {
  air_raid: { title: 'Air raid', subtitle: 'A rising and falling siren' },
  klaxon: { title: 'Klaxon', subtitle: 'Harsh horn blasts' },
  bell: { title: 'Bell', subtitle: 'A hammering alarm bell' },
  pulse: { title: 'Pulse', subtitle: 'Sharp electronic beeps' },
};

export const SoundPicker = observer(function SoundPicker({
  onClose,
}: {
  onClose: () => void;
}) {
  const { alertSettings, playback } = useStores();

  useEffect(() => () => playback.stopSoundPreview(), [playback]);

  return (
    <>
      <Typography role="heading" variant="heading">
        Alarm sound
      </Typography>
      <Typography color="textSecondary">
        Tap one to hear it at full alarm volume.
      </Typography>
      <ListCard>
        {soundIdSchema.options.map((soundId) => (
          <RadioRow
            key={soundId}
            {...SOUND_DESCRIPTIONS[soundId]}
            leading={<IconTile icon="play-outline" />}
            isSelected={soundId === alertSettings.settings.soundId}
            onPress={() => {
              alertSettings.updateSettings({ soundId });
              playback.startSoundPreview(soundId);
            }}
          />
        ))}
      </ListCard>
      <Button label="Done" onPress={onClose} />
    </>
  );
});
