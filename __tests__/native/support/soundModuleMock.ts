export const playingKeys = new Set();

export const soundModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getDirectories: () => ({ MainBundlePath: '/bundle' }),
  getSystemVolume: (callback) => callback(0.25),
  enable: jest.fn(),
  prepare: jest.fn(),
  setCategory: jest.fn(),
  setNumberOfLoops: jest.fn(),
  play: (key) => playingKeys.add(key),
  release: (key) => playingKeys.delete(key),
};
