import { downloadFile, mkdir, stopDownload } from '@dr.pogodin/react-native-fs';
import { imageCache } from '../../src/native/imageCache';

const mockFiles = new Map();

jest.mock('@dr.pogodin/react-native-fs', () => {
  const findPaths = (target) =>
    [...mockFiles.keys()].filter((path) => `${path}/`.startsWith(`${target}/`));
  return {
    DocumentDirectoryPath: '/documents',
    downloadFile: jest.fn(),
    stopDownload: jest.fn(),
    mkdir: jest.fn(),
    exists: async (path) => findPaths(path).length > 0,
    unlink: async (target) =>
      findPaths(target).forEach((path) => mockFiles.delete(path)),
    writeFile: async (path, content, encoding) =>
      mockFiles.set(path, `${encoding}:${content}`),
    async moveFile(sourcePath, destinationPath) {
      mockFiles.set(destinationPath, mockFiles.get(sourcePath));
      mockFiles.delete(sourcePath);
    },
  };
});

const IMAGE_PATH = '/documents/maps/map.jpg';
const IMAGE_URL = 'https://maps.test/map.jpg';
const MAX_BYTES = 1000;

function downloadImage({ statusCode = 200, bytesWritten = MAX_BYTES } = {}) {
  downloadFile.mockImplementationOnce(({ fromUrl, toFile, progress }) => {
    mockFiles.set(toFile, fromUrl);
    progress({ jobId: 7, contentLength: -1, bytesWritten });
    return { promise: Promise.resolve({ statusCode, bytesWritten }) };
  });
  return imageCache.downloadImage('map.jpg', IMAGE_URL, MAX_BYTES);
}

beforeEach(async () => {
  jest.clearAllMocks();
  mockFiles.clear();
  await imageCache.writeImage('map.jpg', 'AAAA');
});

it('returns the file URI of a written image', async () => {
  expect(await imageCache.getImageUri('map.jpg')).toBe(`file://${IMAGE_PATH}`);
});

it('returns null for a missing image', async () => {
  expect(await imageCache.getImageUri('missing.jpg')).toBeNull();
});

it('excludes the images from backups', () => {
  expect(mkdir).toHaveBeenCalledWith('/documents/maps', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it('replaces an image with a download', async () => {
  await downloadImage();

  expect([...mockFiles]).toEqual([[IMAGE_PATH, IMAGE_URL]]);
});

it('keeps only the previous image after an error status', async () => {
  await expect(downloadImage({ statusCode: 404 })).rejects.toThrow('404');

  expect([...mockFiles]).toEqual([[IMAGE_PATH, 'base64:AAAA']]);
});

it('aborts a download above the size limit', async () => {
  await expect(downloadImage({ bytesWritten: MAX_BYTES + 1 })).rejects.toThrow(
    RangeError,
  );

  expect(stopDownload).toHaveBeenCalledWith(7);
});

it('deletes one image', async () => {
  await imageCache.writeImage('other.jpg', 'BBBB');

  await imageCache.deleteImage('other.jpg');

  expect([...mockFiles.keys()]).toEqual([IMAGE_PATH]);
});

it('deletes all images', async () => {
  await imageCache.deleteAllImages();

  expect(mockFiles.size).toBe(0);
});
