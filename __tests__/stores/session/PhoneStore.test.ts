import { createSignedInApp } from '../../../test/createTestApp';

it('asks for the battery exemption after a sign-in', async () => {
  const { phone } = await createSignedInApp({
    phone: { isBatteryOptimized: true },
  });

  expect(phone.settings.isBatteryOptimized).toBe(false);
});
