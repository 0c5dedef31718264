import { expect, test } from '../support/fixtures';
import { BACKEND_HELD_SERVER } from '../support/Simulator';
import { captureScreen } from './captureScreen';
import { createSquad, pairNamedDevices } from './sampleSetup';

const SERVER_NAME =
  '[EU] Железный лес 🔥 铁木森林二倍服务器 | Solo Duo Trio | Wiped 07.01 | No BP wipe';
const ALARM_TITLE = 'Взрыв у главных ворот северного компаунда 💥💥💥';

test('long names', async ({ app, simulator }) => {
  await app.signIn();
  await app.pairServer(BACKEND_HELD_SERVER);
  await pairNamedDevices(app, {
    'core-seismic': 'Сейсмодатчик в главной комнате',
    'roof-turrets': '屋顶上的所有自动炮塔和探照灯的总开关以及备用电源',
    'tool-cupboard': '🧰'.repeat(32),
  });
  await app.openTab('Squad');
  await createSquad(app, 'WWWWWWWWWWWWWWWW 夜班小队 Ночь 🌙', ['confirmed']);
  await captureScreen(app, 'long-squad');
  await app.openTab('Servers');
  await app.pressRow(BACKEND_HELD_SERVER.name);
  // A live connection would restore the simulator's server name.
  await app.pressButton('Disconnect');
  await app.page.evaluate((name) => {
    const { servers } = window.preview.app.account;
    servers.updateAndUploadServer(servers.pairedServers[0].id, { name });
  }, SERVER_NAME);
  await app.updatePhone({ uses24HourClock: false });
  await simulator.triggerAlarm(BACKEND_HELD_SERVER, {
    title: ALARM_TITLE,
    message: '你的基地正在遭受攻击'.repeat(12),
  });
  await expect(app.getText(ALARM_TITLE)).toBeVisible();
  await captureScreen(app, 'long-raid');
  await app.pressButton('Close');
  await captureScreen(app, 'long-server');
  await app.pressRow('Devices');
  await captureScreen(app, 'long-devices');
  await app.pressButton('Back');
  await app.pressRow('History');
  await captureScreen(app, 'long-history');
  await app.pressButton('Back');
  await app.pressButton('Back');
  await captureScreen(app, 'long-servers');
});
