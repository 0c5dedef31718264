import { fileURLToPath } from 'node:url';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { getState } from '../control/state';
import { renderControlPage } from './renderControlPage';
import type { Simulation } from '../Simulation';

function serveDirectory(relativePath: string) {
  return serveStatic({
    root: fileURLToPath(new URL(relativePath, import.meta.url)),
  });
}

export function createPageRoutes(simulation: Simulation) {
  return new Hono()
    .get('/', (context) => {
      const { counts } = simulation.requestLog.getReport();
      return context.html(renderControlPage(getState(simulation), counts));
    })
    .get('/public/*', serveDirectory('..'))
    .get('/fonts/*', serveDirectory('../../../../assets'));
}
