import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme';
import { ListCard } from './Card';
import { CardGradientFill } from './GradientFill';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Typography } from './Typography';

export const ALARM_PAIRING_STEPS = [
  {
    title: 'Wire a Smart Alarm',
    subtitle: 'Power it from a seismic or HBHF sensor',
  },
  {
    title: 'Pair the alarm',
    subtitle: 'Hold E on it with a wire tool in hand',
  },
];

interface StepListProps {
  steps: readonly { title: string; subtitle: string; isDone?: boolean }[];
}

export function StepList({ steps }: StepListProps) {
  return (
    <ListCard>
      {steps.map(({ isDone, ...step }, index) => (
        <ListRow
          key={step.title}
          {...step}
          leading={
            isDone ? (
              <View role="img" aria-label="Done">
                <IconTile
                  icon="checkmark-outline"
                  tone="success"
                  size={30}
                  isRound
                />
              </View>
            ) : (
              <View style={styles.number}>
                <CardGradientFill />
                <Typography
                  variant="subheading"
                  color="onAccent"
                  allowFontScaling={false}
                >
                  {index + 1}
                </Typography>
              </View>
            )
          }
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    overflow: 'hidden',
  },
});
