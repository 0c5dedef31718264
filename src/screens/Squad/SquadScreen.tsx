import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useCallback } from 'react';
import { ButtonRow } from '../../components/ButtonRow';
import { TabHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ScrollScreen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useStores } from '../../hooks/useStores';
import { AlarmSourceList } from './components/AlarmSourceList';
import { DrillButton } from './components/DrillButton';
import { InviteButton } from './components/InviteButton';
import { LastDrillRow } from './components/LastDrillRow';
import { MemberList } from './components/MemberList';
import { SquadIntroduction } from './components/SquadIntroduction';
import { SquadSummary } from './components/SquadSummary';

export const SquadScreen = observer(function SquadScreen() {
  const { squad: squadStore, squadStatus, phone } = useStores();
  const navigation = useNavigation();
  const { squad } = squadStore;

  useFocusEffect(
    useCallback(() => {
      phone.refreshStatus();
      squadStatus.refreshStatus();
    }, [phone, squadStatus]),
  );

  if (!squad) {
    return <SquadIntroduction />;
  }
  return (
    <ScrollScreen
      header={
        <TabHeader
          title={squad.name}
          trailing={
            <IconButton
              icon="ellipsis-horizontal-outline"
              label="Squad settings"
              onPress={() => navigation.navigate('SquadSettings')}
            />
          }
        />
      }
      footer={
        <ButtonRow>
          {squad.members.length > 1 && <DrillButton squad={squad} />}
          <InviteButton label="Invite" variant="primary" />
        </ButtonRow>
      }
    >
      <SquadSummary />
      <Section title="Players">
        <MemberList squad={squad} />
      </Section>
      <AlarmSourceList />
      <LastDrillRow />
    </ScrollScreen>
  );
});
