import { API_VERSION, SERVICE_NAME } from '@breachbell/domain';
import axios from 'axios';
import { verifyBackend } from '../../../src/services/api/verifyBackend';
import { buildErrorResponse } from '../../../test/factories';
import { createTestEnvironment } from '../../../test/testEnvironment';

function buildHealth(apiVersion) {
  return { status: 200, body: { service: SERVICE_NAME, apiVersion } };
}

it('accepts a backend of the same version', async () => {
  const { backend, scheduler } = await createTestEnvironment();

  await expect(verifyBackend(backend.url, scheduler)).resolves.toBeUndefined();
});

it.each([
  ['notBreachbell', { status: 200, body: '<html>' }],
  ['notBreachbell', { status: 200, body: { status: 'ok' } }],
  ['notBreachbell', { status: 404, body: 'Not found' }],
  ['unreachable', { status: 502, body: '' }],
  ['databaseUnavailable', buildErrorResponse(503, 'databaseUnavailable')],
  ['appOutdated', buildHealth(API_VERSION + 1)],
  ['backendOutdated', buildHealth(API_VERSION - 1)],
])('rejects with %s after the response %j', async (code, response) => {
  const { backend, scheduler } = await createTestEnvironment();
  backend.overrideRoute('GET /health', response);

  await expect(verifyBackend(backend.url, scheduler)).rejects.toMatchObject({
    code,
  });
});

it.each([
  ['badCertificate', 'Trust anchor for certification path not found.'],
  ['badCertificate', 'Hostname raids.example.com not verified'],
  ['badCertificate', 'The certificate for this server is invalid.'],
  ['badCertificate', 'Das Zertifikat für diesen Server ist ungültig.'],
  ['unreachable', 'Unable to resolve host "raids.example.com"'],
])('rejects with %s after the network error %j', async (code, responseText) => {
  const { backend, scheduler } = await createTestEnvironment();
  const { adapter } = axios.defaults;
  axios.defaults.adapter = () => Promise.reject({ request: { responseText } });

  const result = verifyBackend(backend.url, scheduler);
  axios.defaults.adapter = adapter;

  await expect(result).rejects.toMatchObject({ code });
});
