/** Loads the adapter on the patched library's entry file for `platform`. */
function loadTorch(platform, nativeMethods) {
  jest.resetModules();
  // As on a phone, the methods are not own properties of the module.
  require('react-native').NativeModules.Torch = Object.create(nativeMethods);
  jest.doMock('react-native-torch', () =>
    jest.requireActual(`react-native-torch/index.${platform}`),
  );
  return require('../../src/native/torch').torch;
}

it.each(['android', 'ios'])(
  'reports a missing torch on %s',
  async (platform) => {
    const torch = loadTorch(platform, { isTorchAvailable: async () => false });

    expect(await torch.isAvailable()).toBe(false);
  },
);

it.each(['android', 'ios'])('switches the torch on %s', async (platform) => {
  const switchState = jest.fn((_isEnabled, onSuccess) => onSuccess?.(true));
  const torch = loadTorch(platform, { switchState });

  await torch.setEnabled(true);
  await torch.setEnabled(false);

  expect(switchState.mock.calls.map(([isEnabled]) => isEnabled)).toEqual([
    true,
    false,
  ]);
});

it('rejects if Android fails to switch the torch', async () => {
  const torch = loadTorch('android', {
    switchState: (_isEnabled, _onSuccess, onFailure) => onFailure('in use'),
  });

  await expect(torch.setEnabled(true)).rejects.toBe('in use');
});
