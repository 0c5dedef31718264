import { bundleEntryPoints } from './bundle';

await bundleEntryPoints(['src/main.ts', 'src/migrate.ts'], 'dist');
