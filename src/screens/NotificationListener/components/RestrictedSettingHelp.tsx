import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { StepList } from '../../../components/StepList';
import { TextButton } from '../../../components/TextButton';
import { Typography } from '../../../components/Typography';
import { useStores } from '../../../hooks/useStores';
import { SPACING } from '../../../theme';
import { runDetached } from '../../../utils/logError';

const UNLOCK_STEPS = [
  {
    title: 'Tap the greyed-out switch once',
    subtitle: 'Android then offers to unlock it',
  },
  {
    title: 'Allow restricted settings',
    subtitle: "It's in the ⋮ menu of Breachbell's App info",
  },
  {
    title: 'Allow notification access',
    subtitle: 'Come back here and try again',
  },
];

/** An app cannot detect the restriction, so the help is always offered. */
export function RestrictedSettingHelp() {
  const { system } = useStores().services;
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  function openAppSettings() {
    closeSheet();
    runDetached('openAppSettings', system.openAppSettings());
  }

  return (
    <View style={styles.row}>
      <Icon name="information-circle-outline" size={18} color="textSecondary" />
      <Typography variant="caption" color="textSecondary">
        Is the switch greyed out?
      </Typography>
      <TextButton
        label="Show me how to unlock it"
        variant="captionStrong"
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet onClose={closeSheet}>
        {isOpen && (
          <>
            <Typography role="heading" variant="heading">
              Unlock the switch
            </Typography>
            <Typography color="textSecondary">
              Android restricts it for apps that were installed from a file.
            </Typography>
            <StepList steps={UNLOCK_STEPS} />
            <Button label="Open App info" onPress={openAppSettings} />
          </>
        )}
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    paddingHorizontal: SPACING.xs,
  },
});
