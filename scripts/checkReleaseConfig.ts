// Gradle and Xcode run this before they bundle a release.
import { backendUrl } from '../app.json';
import { createReleaseConfig } from '../src/native/config';

try {
  createReleaseConfig(backendUrl);
} catch (error) {
  // Xcode lists output lines that start with "error:" as build errors.
  console.error(`error: ${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}
