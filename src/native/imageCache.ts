import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  stopDownload,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { ImageCache } from '../services/platform/storage';

// The system may empty the cache directory, and the map must work offline.
const IMAGE_DIRECTORY = `${DocumentDirectoryPath}/maps`;
const PROGRESS_INTERVAL_MS = 100;

function getImagePath(fileName: string): string {
  return `${IMAGE_DIRECTORY}/${fileName}`;
}

async function deleteIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Writes to a temporary file, so that a failure leaves no partial image. */
async function replaceImage(
  fileName: string,
  writeContent: (path: string) => Promise<void>,
): Promise<void> {
  const path = getImagePath(fileName);
  const temporaryPath = `${path}.partial`;
  await mkdir(IMAGE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  try {
    await writeContent(temporaryPath);
    // On iOS, `moveFile` does not overwrite.
    await deleteIfPresent(path);
    await moveFile(temporaryPath, path);
  } finally {
    await deleteIfPresent(temporaryPath);
  }
}

async function downloadToPath(
  url: string,
  path: string,
  maxBytes: number,
): Promise<void> {
  const { statusCode, bytesWritten } = await downloadFile({
    fromUrl: url,
    toFile: path,
    progressInterval: PROGRESS_INTERVAL_MS,
    progress(progress) {
      if (Math.max(progress.contentLength, progress.bytesWritten) > maxBytes) {
        stopDownload(progress.jobId);
      }
    },
  }).promise;
  if (statusCode !== 200) {
    throw new Error(`statusCode must be 200, received ${statusCode}`);
  }
  if (bytesWritten > maxBytes) {
    throw new RangeError(
      `image size must be at most ${maxBytes} bytes, received ${bytesWritten}`,
    );
  }
}

export const imageCache: ImageCache = {
  writeImage: (fileName, base64) =>
    replaceImage(fileName, (path) => writeFile(path, base64, 'base64')),
  downloadImage: (fileName, url, maxBytes) =>
    replaceImage(fileName, (path) => downloadToPath(url, path, maxBytes)),
  async getImageUri(fileName) {
    const path = getImagePath(fileName);
    return (await exists(path)) ? `file://${path}` : null;
  },
  deleteImage: (fileName) => deleteIfPresent(getImagePath(fileName)),
  deleteAllImages: () => deleteIfPresent(IMAGE_DIRECTORY),
};
