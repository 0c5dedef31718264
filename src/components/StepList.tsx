import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../theme';
import { ListCard } from './Card';
import { CardGradientFill } from './GradientFill';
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
  steps: readonly { title: string; subtitle: string }[];
}

export function StepList({ steps }: StepListProps) {
  return (
    <ListCard>
      {steps.map((step, index) => (
        <ListRow
          key={step.title}
          {...step}
          leading={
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
