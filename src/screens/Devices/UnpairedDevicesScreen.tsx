import { observer } from 'mobx-react-lite';
import { StackHeader } from '../../components/Header';
import { Hint } from '../../components/Hint';
import { ScrollScreen } from '../../components/Screen';
import { useStores } from '../../hooks/useStores';
import { TitleAlarmSection } from './components/TitleAlarmSection';
import type { ScreenProps } from '../../navigation/routes';

export const UnpairedDevicesScreen = observer(function UnpairedDevicesScreen({
  route,
}: ScreenProps<'UnpairedDevices'>) {
  const { serverId } = route.params;
  const server = useStores().servers.findKnownServer(serverId);
  return (
    <ScrollScreen
      header={<StackHeader title="Devices" subtitle={server?.name} />}
    >
      <TitleAlarmSection serverId={serverId} />
      <Hint text="This server isn't paired, so each alarm appears here after it first trips." />
    </ScrollScreen>
  );
});
