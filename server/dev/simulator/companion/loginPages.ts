import { html } from 'hono/html';
import { renderDocument, type Html } from '../page/renderDocument';
import { DEFAULT_PLAYER, TEST_PLAYERS } from '../sampleData';

function renderLoginPage(title: string, content: Html): Html {
  return renderDocument(
    title,
    html`<main class="login">
      <p class="overline">Simulated login</p>
      <h1>${title}</h1>
      ${content}
    </main>`,
  );
}

export function renderWarningPage(returnUrl: string, state: string): Html {
  return renderLoginPage(
    'Sign in to Rust+',
    html`<p class="notice">
        <strong>Be careful with third-party apps.</strong> An app that you sign
        in to can see your servers and your team, and can control your paired
        devices. Continue only if you trust it.
      </p>
      <form method="post" action="/login">
        <input type="hidden" name="returnUrl" value="${returnUrl}" />
        <input
          type="hidden"
          name="__RequestVerificationToken"
          value="${state}"
        />
        <button class="primary">Continue</button>
      </form>`,
  );
}

export function renderPlayerPage(state: string): Html {
  return renderLoginPage(
    'Choose a test player',
    html`<p class="caption">This page stands in for Steam's sign-in.</p>
      <form action="/signin-steam">
        <input type="hidden" name="state" value="${state}" />
        ${TEST_PLAYERS.map(
          (player) =>
            html`<button
              name="steamId"
              value="${player.steamId}"
              class="${player === DEFAULT_PLAYER ? 'primary' : ''}"
            >
              Sign in as ${player.name}
            </button>`,
        )}
        <button class="quiet">Abandon sign-in</button>
      </form>`,
  );
}

export function renderFailurePage(message: string): Html {
  return renderLoginPage('Not signed in', html`<p>${message}</p>`);
}

/** A page cannot observe where a cross-origin iframe navigates. */
function renderNavigationScript(url: string): Html {
  return html`<script data-url="${url}">
    const { url } = document.currentScript.dataset;
    parent.postMessage({ type: 'navigation', url }, '*');
  </script>`;
}

export function renderCancellationPage(url: string): Html {
  return renderLoginPage(
    'Not signed in',
    html`<p>The sign-in was cancelled.</p>
      ${renderNavigationScript(url)}`,
  );
}

export function renderFramedRedirectPage(url: string): Html {
  return renderLoginPage('Signed in', renderNavigationScript(url));
}
