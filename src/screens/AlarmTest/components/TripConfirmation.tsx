import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Typography } from '../../../components/Typography';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { useClock } from '../../../hooks/useClock';
import { usePressGuard } from '../../../hooks/usePressGuard';
import { useStores } from '../../../hooks/useStores';
import { useTheme } from '../../../hooks/useTheme';
import { SECOND_MS } from '../../../utils/durations';
import { formatList, shortenName } from '../../../utils/formatText';
import { formatDuration } from '../../../utils/formatTime';

function describeTrips(titles: string[]): string {
  return formatList(
    [...new Set(titles)].map((title) => {
      const tripCount = titles.filter((other) => other === title).length;
      const name = `“${shortenName(title)}”`;
      return tripCount > 1
        ? `${name} tripped ${tripCount} times`
        : `${name} tripped`;
    }),
  );
}

export const TripConfirmation = observer(function TripConfirmation({
  deadline,
}: {
  deadline: number;
}) {
  const { heldTrips } = useStores().alarmTest;
  const { colors } = useTheme();
  const { currentTime } = useClock(SECOND_MS);
  const paddingBottom = useBottomInset();
  // "That was me" must not answer for a trip that the player has not seen.
  const pressGuard = usePressGuard(heldTrips.titles.length);
  return (
    <View style={[{ paddingBottom }, pressGuard]}>
      <Card style={{ borderColor: colors.warning }}>
        <Typography role="heading" variant="heading" color="warning">
          Was that you?
        </Typography>
        <Typography>
          {describeTrips(heldTrips.titles)}. It counts as a real alarm in{' '}
          {formatDuration(deadline - currentTime)}.
        </Typography>
        <ButtonRow>
          <Button
            label="No, it's real"
            variant="secondary"
            onPress={() => heldTrips.releaseTrips({ isTestTrip: false })}
          />
          <Button
            label="That was me"
            onPress={() => heldTrips.releaseTrips({ isTestTrip: true })}
          />
        </ButtonRow>
      </Card>
    </View>
  );
});
