import { inviteCodeSchema } from '@breachbell/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { createPairedApp } from '../../../test/createTestApp';
import {
  buildAlarmMessage,
  buildErrorResponse,
  buildSquad,
} from '../../../test/factories';
import { renderApp, typeText } from '../support/renderApp';

const JOIN_ROUTE = 'POST /squad/members';

async function openForm(buttonLabel, fields) {
  const testApp = await renderApp(
    await createPairedApp(),
    'Squad',
    buttonLabel,
  );
  Object.entries(fields).forEach(([label, text]) => typeText(label, text));
  return testApp;
}

function openJoinForm(inviteCode = 'ABCD-2345-EFGH') {
  return openForm('Join with a code', {
    'Invite code': inviteCode,
    'Your name': 'Rook',
  });
}

async function createSquad(name, displayName) {
  const { pressText, backend } = await openForm('Create a squad', {
    'Squad name': name,
    'Your name': displayName,
  });
  await pressText('Create squad');
  return backend.getRequests('POST /squad');
}

describe('creating a squad', () => {
  it.each([
    ['  ', 'Rook', 'The squad name must not be empty.'],
    ['x'.repeat(33), 'Rook', 'The squad name must have at most 32 characters.'],
    ['Night Shift', '', 'The name must not be empty.'],
    [
      'Night Shift',
      '🔥'.repeat(25),
      'The name must have at most 24 characters.',
    ],
  ])(
    'rejects the names "%s" and "%s" and says why',
    async (name, displayName, expectedError) => {
      const requests = await createSquad(name, displayName);

      expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
      expect(requests).toEqual([]);
    },
  );

  it('counts an emoji sequence as one character', async () => {
    const name = '🏴‍☠️'.repeat(32);

    await createSquad(name, 'Rook');

    expect(screen.getByRole('heading', { name })).toBeVisible();
  });
});

describe('joining a squad', () => {
  it('says beforehand what will be shared', async () => {
    await openJoinForm();

    expect(screen.getByText('What the squad sees')).toBeVisible();
  });

  it.each([
    ['in lower case', 'abcd2345efgh'],
    ['with spaces and dashes', ' ABCD 2345–efgh\n'],
    [
      'pasted with its invitation',
      'Join Night Shift on Breachbell, so a raid wakes us all. Open Account, then Squad, and enter this code: ABCD-2345-EFGH',
    ],
  ])('accepts a code %s', async (_, text) => {
    const { pressText, backend } = await openJoinForm(text);

    await pressText('Join squad');

    const [{ body }] = backend.getRequests(JOIN_ROUTE);
    expect(inviteCodeSchema.parse(body.inviteCode)).toBe('ABCD2345EFGH');
    expect(screen.getByRole('heading', { name: 'Night Shift' })).toBeVisible();
  });

  it('rejects an incomplete code without using up an attempt', async () => {
    const { pressText, backend } = await openJoinForm('ABCD-2345');

    await pressText('Join squad');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /12 letters and digits/,
    );
    expect(backend.getRequests(JOIN_ROUTE)).toEqual([]);
  });

  it.each([
    ['invalidInviteCode', 404, /wrong or has expired/],
    ['squadFull', 409, /already has 16 players/],
    ['rateLimited', 429, /Too many tries/],
  ])(
    'explains %s and keeps the typed code',
    async (code, status, expectedError) => {
      const { pressText, backend } = await openJoinForm();
      backend.overrideRoute(JOIN_ROUTE, buildErrorResponse(status, code));

      await pressText('Join squad');

      expect(screen.getByText(expectedError)).toBeVisible();
      expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(
        'ABCD-2345-EFGH',
      );
    },
  );

  it('does not share a server that the player turned off', async () => {
    const { pressText, pressButton, server } = await openJoinForm();

    await pressText(server.name, 'Join squad');

    await pressButton('Squad settings');
    expect(screen.getByRole('switch', { name: server.name })).not.toBeChecked();
  });
});

describe('a join request that completes late', () => {
  async function startJoinRequest() {
    const testApp = await openJoinForm();
    let resolveRequest;
    jest.spyOn(testApp.stores.api, 'joinSquad').mockReturnValue(
      new Promise((resolve) => {
        resolveRequest = resolve;
      }),
    );
    // `pressText` would wait for the request.
    fireEvent.press(screen.getByText('Join squad'));
    const completeRequest = () =>
      testApp.performAction(() => resolveRequest(buildSquad()));
    return { ...testApp, completeRequest };
  }

  it('does not stop an alarm that arrived meanwhile', async () => {
    const { deliverMessage, completeRequest, phone } = await startJoinRequest();
    await deliverMessage(buildAlarmMessage());

    await completeRequest();

    expect(phone.output.playback).not.toBeNull();
  });

  it('does not close the screen that the player returned to', async () => {
    const { pressButton, completeRequest } = await startJoinRequest();
    await pressButton('Back');

    await completeRequest();

    expect(screen.queryByRole('heading', { name: 'Account' })).toBeNull();
  });
});
