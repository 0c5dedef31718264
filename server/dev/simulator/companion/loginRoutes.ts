import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import {
  renderCancellationPage,
  renderFailurePage,
  renderFramedRedirectPage,
  renderPlayerPage,
  renderWarningPage,
} from './loginPages';
import type { Simulation } from '../Simulation';

const APP_URL = 'rust-plus://rust-auth-session';
const APP_RETURN_URL = `/app?returnUrl=${APP_URL}`;
const FAILURE_URL = '/login-failed?returnUrl=&reason=cancelled';
const PHONE_USER_AGENT = /android|iphone|ipad|\bios\b/i;

interface Login {
  returnUrl: string;
  steamId?: string;
}

/**
 * The service keeps a login's state in cookies. Here it is the `state` query
 * parameter, because browsers block cookies in a cross-site iframe.
 */
export function createLoginRoutes(simulation: Simulation) {
  const loginsByState = new Map<string, Login>();

  return new Hono()
    .get('/login', (context) => {
      const { returnUrl = '' } = context.req.query();
      return context.html(renderWarningPage(returnUrl, randomUUID()));
    })
    .post('/login', async (context) => {
      const form = await context.req.parseBody();
      const state = String(form.__RequestVerificationToken);
      loginsByState.set(state, { returnUrl: String(form.returnUrl) });
      return context.redirect(
        `/openid/login?${new URLSearchParams({ state })}`,
      );
    })
    .get('/openid/login', (context) =>
      context.html(renderPlayerPage(context.req.query('state') ?? '')),
    )
    .get('/signin-steam', (context) => {
      const { state = '', steamId } = context.req.query();
      const login = loginsByState.get(state);
      if (!login || login.steamId || !steamId) {
        return context.redirect(FAILURE_URL);
      }
      login.steamId = steamId;
      const query = new URLSearchParams({ returnUrl: login.returnUrl, state });
      return context.redirect(`/app?${query}`);
    })
    .get('/app', (context) => {
      const { state = '', returnUrl } = context.req.query();
      const steamId = loginsByState.get(state)?.steamId;
      if (!steamId) {
        return context.redirect(FAILURE_URL);
      }
      if (returnUrl === APP_RETURN_URL) {
        const query = new URLSearchParams({ returnUrl: APP_URL, state });
        return context.redirect(`/app?${query}`);
      }
      loginsByState.delete(state);
      const isFramed = context.req.header('Sec-Fetch-Dest') === 'iframe';
      const isPhone = PHONE_USER_AGENT.test(
        context.req.header('User-Agent') ?? '',
      );
      if (returnUrl !== APP_URL || !(isFramed || isPhone)) {
        return context.html(
          renderFailurePage('Sign in from an app on a phone.'),
        );
      }
      const token = simulation.accountRegistry.signIn(steamId);
      const url = `${APP_URL}?${new URLSearchParams({ steamId, token })}`;
      return isFramed
        ? context.html(renderFramedRedirectPage(url))
        : context.redirect(url);
    })
    .get('/login-failed', (context) =>
      context.html(renderCancellationPage(context.req.url)),
    );
}
