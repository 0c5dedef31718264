import { bundleBackend } from '../../dev/backendProcess';

/** With its packages in the bundle, a backend process starts in half the time. */
export function setup() {
  return bundleBackend({
    external: [],
    // The CommonJS packages require Node's built-in modules.
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
}
