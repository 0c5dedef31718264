import { expect, test } from './support/fixtures';
import { recordTraffic } from './support/recordTraffic';
import { BACKEND_HELD_SERVER, PHONE_HELD_SERVER } from './support/Simulator';
import { seedSquad } from './support/squads';

const BASE64_GROUP_LENGTH = 4;

/** Returns the ways in which the secret part of `token` could be written. */
function listEncodings(token) {
  const signature = token.split('.').at(-1);
  const byteSequences = [
    Buffer.from(signature),
    Buffer.from(signature, 'base64'),
  ];
  return [
    encodeURIComponent(signature),
    ...byteSequences.flatMap((bytes) => [
      bytes.toString('latin1'),
      bytes.toString('hex'),
      bytes.join(),
      // The base64 form of embedded bytes depends on their offset modulo 3.
      ...[0, 1, 2].flatMap((offset) =>
        ['base64', 'base64url'].map((encoding) =>
          bytes
            .subarray(offset)
            .toString(encoding)
            .slice(0, -BASE64_GROUP_LENGTH),
        ),
      ),
    ]),
  ];
}

/** Returns the types of the messages that contain one of `tokens`. */
function findTokenCarriers(messages, tokens) {
  const encodings = tokens.flatMap(listEncodings);
  const carriers = messages.filter(({ text }) =>
    encodings.some((encoding) =>
      text.toLowerCase().includes(encoding.toLowerCase()),
    ),
  );
  return new Set(carriers.map(({ type }) => type));
}

test('no companion token reaches the backend during sign-in and pairing', async ({
  app,
  backend,
  simulator,
}) => {
  const backendTraffic = await recordTraffic(app.page, backend.url);
  const companionTraffic = await recordTraffic(app.page, simulator.url);

  await app.signInThroughLoginPage();
  for (const server of [PHONE_HELD_SERVER, BACKEND_HELD_SERVER]) {
    await app.pairServerThroughSheet(server);
    await app.pairDevice(server, server.alarmKey);
  }
  await app.expectLiveAlarmToRing(BACKEND_HELD_SERVER);

  // The registration call replaces the token of the login.
  const companionTokens = companionTraffic.flatMap(
    ({ text }) => /"AuthToken":"(.+?)"/.exec(text)?.[1] ?? [],
  );
  expect(findTokenCarriers(backendTraffic, companionTokens)).toEqual(new Set());

  // The same search finds each token in every type of message that carries it.
  const { sessionToken } = await app.getUser();
  expect(findTokenCarriers(companionTraffic, companionTokens)).toEqual(
    new Set(['request', 'handshake']),
  );
  expect(findTokenCarriers(backendTraffic, [sessionToken])).toEqual(
    new Set(['request', 'frame']),
  );
});

test('an account without Steam is alerted without any request to Facepunch', async ({
  app,
  simulator,
}) => {
  const companionTraffic = await recordTraffic(app.page, simulator.url);
  await app.continueWithoutSteam();
  const inviteCode = await seedSquad(app, 'Rook');
  await simulator.sendControl('teammates', { inviteCode });
  await app.launch();

  await simulator.sendControl('teammates/Moss/alarm', { title: 'Back wall' });

  await app.expectNotifications(['Back wall']);
  expect(companionTraffic).toEqual([]);
  expect((await simulator.readControl('requests')).requests).toEqual([]);
});
