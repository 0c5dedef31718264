import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../../components/ButtonRow';
import { ListCard } from '../../../components/Card';
import { Hint } from '../../../components/Hint';
import { IconTile } from '../../../components/IconTile';
import { ToggleRow } from '../../../components/Toggle';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { TimeField } from './TimeField';

export const QuietHoursSettings = observer(function QuietHoursSettings() {
  const { alertSettings } = useStores();
  const { quietHoursEnabled, quietStart, quietEnd, raidsOverrideQuietHours } =
    alertSettings.settings;
  return (
    <ListCard>
      <ToggleRow
        leading={<IconTile icon="moon-outline" />}
        title="Quiet hours"
        subtitle={
          raidsOverrideQuietHours
            ? 'Only raids make a sound'
            : 'Raids show, but make no sound'
        }
        value={quietHoursEnabled}
        onValueChange={(value) =>
          alertSettings.updateSettings({ quietHoursEnabled: value })
        }
      />
      {quietHoursEnabled && (
        <View style={styles.range}>
          <ButtonRow>
            <TimeField
              label="From"
              minuteOfDay={quietStart}
              onChange={(value) =>
                alertSettings.updateSettings({ quietStart: value })
              }
            />
            <TimeField
              label="To"
              minuteOfDay={quietEnd}
              onChange={(value) =>
                alertSettings.updateSettings({ quietEnd: value })
              }
            />
          </ButtonRow>
          {quietStart === quietEnd && (
            <Hint text="Both times are the same, so no hour is quiet." />
          )}
        </View>
      )}
      {quietHoursEnabled && (
        <ToggleRow
          title="Let raids ring anyway"
          value={raidsOverrideQuietHours}
          onValueChange={(value) =>
            alertSettings.updateSettings({ raidsOverrideQuietHours: value })
          }
        />
      )}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  range: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
