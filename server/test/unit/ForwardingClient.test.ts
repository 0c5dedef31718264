import { describe, expect, it, onTestFinished } from 'vitest';
import { isLoopbackAddress, LOOPBACK_NETWORK } from '../../dev/settings';
import { isPublicAddress } from '../../src/connections/addressPolicy';
import {
  ForwardingClient,
  PUBLIC_NETWORK,
} from '../../src/forwarding/ForwardingClient';
import { startReceiver } from '../support/receiver';

const BODY = { title: 'Räid 🔥' };

async function openReceiver(options) {
  const receiver = await startReceiver(options);
  onTestFinished(receiver.close);
  return receiver;
}

function postBody(href, { policy = isLoopbackAddress, ...network } = {}) {
  const client = new ForwardingClient(
    { ...LOOPBACK_NETWORK, ...network },
    policy,
  );
  return client.postBody(new URL(href), BODY);
}

describe('parseUrl', () => {
  const client = new ForwardingClient(PUBLIC_NETWORK, isPublicAddress);

  it.each([
    ['HTTPS://Push.Example.com/Topic', 'https://push.example.com/Topic'],
    ['push.example.com:8443/a?b=c', 'https://push.example.com:8443/a?b=c'],
  ])('reads %s', (text, expected) => {
    expect(client.parseUrl(text).href).toBe(expected);
  });

  it.each([
    ['', 'must be an https URL'],
    ['mytopic', 'must be an https URL'],
    ['http://push.example.com/', 'must be an https URL'],
    ['ftp://push.example.com/', 'must be an https URL'],
    ['https://push.example.com/a and more', 'must be an https URL'],
    ['https://127.0.0.1/', 'must have a public host'],
    ['https://0x7f.1/', 'must have a public host'],
    ['https://192.168.1.20:8123/', 'must have a public host'],
    ['https://[::1]/', 'must have a public host'],
  ])('rejects %j, without repeating it', (text, expected) => {
    expect(() => client.parseUrl(text)).toThrow(
      new RegExp(`^forwardingUrl: ${expected}$`),
    );
  });
});

it("posts JSON with the address's query and credentials", async () => {
  const { port, requests } = await openReceiver();

  const response = await postBody(`http://a:b@localhost:${port}/c?d={{.e}}`);

  expect(response).toEqual({ outcome: 'delivered', httpStatus: 200 });
  expect(requests).toMatchObject([
    {
      url: '/c?d={{.e}}',
      headers: {
        'content-type': 'application/json',
        authorization: 'Basic YTpi',
      },
      body: BODY,
    },
  ]);
});

it.each([
  'http://127.0.0.1',
  'https://127.0.0.1',
  'http://public-name.localhost',
  'https://public-name.localhost',
])('opens no connection to %s under the public policy', async (origin) => {
  const receiver = await openReceiver();

  const { outcome } = await postBody(`${origin}:${receiver.port}`, {
    policy: isPublicAddress,
  });

  expect(outcome).toBe('addressNotAllowed');
  expect(receiver.connectionCount).toBe(0);
});

it('checks the address again for each post', async () => {
  const receiver = await openReceiver();
  const verdicts = [true, false];
  const client = new ForwardingClient(LOOPBACK_NETWORK, () => verdicts.shift());
  const url = new URL(`http://localhost:${receiver.port}`);
  await client.postBody(url, BODY);

  const { outcome } = await client.postBody(url, BODY);

  expect(outcome).toBe('addressNotAllowed');
  expect(receiver.requests).toHaveLength(1);
});

it('follows no redirect', async () => {
  const target = await openReceiver();
  const headers = { Location: target.url };
  const receiver = await openReceiver({ status: 307, headers });

  expect((await postBody(receiver.url)).outcome).toBe('redirected');
  expect(target.connectionCount).toBe(0);
});

it('stops waiting at the timeout', async () => {
  const { url } = await openReceiver({ status: null });

  expect((await postBody(url, { timeoutMs: 50 })).outcome).toBe('timedOut');
});

it('reports a host without an address', async () => {
  const { outcome } = await postBody('https://missing.localhost', {
    resolveHost: async () => [],
  });

  expect(outcome).toBe('hostNotFound');
});

it('reports a receiver without TLS', async () => {
  const { port } = await openReceiver();

  const { outcome } = await postBody(`https://localhost:${port}`);

  expect(outcome).toBe('tlsFailed');
});

it('reports a receiver that has stopped', async () => {
  const receiver = await startReceiver();
  receiver.close();

  expect((await postBody(receiver.url)).outcome).toBe('unreachable');
});
