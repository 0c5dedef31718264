import { test } from '@playwright/test';

/** Unlike `about:blank`, a page of the same origin keeps the renderer process. */
export async function unloadApp(page) {
  await page.goto(`${process.env.PREVIEW_URL}blank.html`);
}

/**
 * Lends pages, each in a context of its own, to one test at a time. A new
 * context needs about five times the CPU time of a used one to start the app.
 * Context options, init scripts and an installed clock are not reset.
 */
export class PagePool {
  idlePages = [];

  constructor(browser) {
    this.browser = browser;
  }

  async openPage() {
    return (await this.browser.newContext()).newPage();
  }

  async acquirePage() {
    return this.idlePages.pop() ?? (await this.openPage());
  }

  async releasePage(page) {
    const { viewport, colorScheme, reducedMotion } = test.info().project.use;
    await page.removeAllListeners(undefined, { behavior: 'ignoreErrors' });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().setOffline(false);
    await unloadApp(page);
    await page.evaluate(async () => {
      localStorage.clear();
      for (const name of await caches.keys()) {
        await caches.delete(name);
      }
    });
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion });
    this.idlePages.push(page);
  }
}
