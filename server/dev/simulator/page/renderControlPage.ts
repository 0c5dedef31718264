import { html } from 'hono/html';
import { renderBadge, renderButton, renderCardHeader } from './components';
import { renderDocument, type Html } from './renderDocument';
import { renderFirstAlarmSteps } from './renderFirstAlarmSteps';
import { renderServerCard } from './renderServerCard';
import { renderTeammateCard } from './renderTeammateCard';
import type { SimulatorState } from '../control/state';

function renderAccountStatus(account: SimulatorState['account']): Html {
  if (account.isLocked) {
    return renderBadge('Locked', 'danger');
  }
  return account.isSignedIn
    ? renderBadge('Signed in', 'success')
    : renderBadge('Signed out');
}

function renderAccountCard(account: SimulatorState['account']): Html {
  const { name, steamId, isLocked, isSignedIn } = account;
  const buttons = [
    {
      label: 'Expire sign-in',
      path: '/account/expire-token',
      confirmation: 'Expired. The app has to sign in again.',
      isDisabled: !isSignedIn,
    },
    {
      label: isLocked ? 'Unlock account' : 'Lock account',
      path: isLocked ? '/account/unlock' : '/account/lock',
      confirmation: isLocked
        ? 'Unlocked.'
        : 'Locked. The app now leaves Rust+ alone for 24 hours.',
    },
  ];
  const caption = `${name} · ${steamId}`;
  return html`<section id="account" class="card" data-live>
    ${renderCardHeader('Rust+ account', caption, renderAccountStatus(account))}
    <div class="actions">${buttons.map(renderButton)}</div>
  </section>`;
}

function renderRequestCard(requestCounts: Record<string, number>): Html {
  const badges = Object.entries(requestCounts).map(([operation, count]) =>
    renderBadge(`${operation} × ${count}`),
  );
  return html`<section id="requests" class="card" data-live>
    ${renderCardHeader('Requests', 'Everything the app and the backend have asked for')}
    <div class="badges">
      ${badges.length > 0 ? badges : renderBadge('None yet')}
    </div>
  </section>`;
}

export function renderControlPage(
  state: SimulatorState,
  requestCounts: Record<string, number>,
): Html {
  return renderDocument(
    'Game simulator',
    html`<main class="controls">
        <header>
          <h1>Game simulator</h1>
          <p class="caption">
            Stands in for Rust and Rust+. Nothing leaves this computer.
          </p>
        </header>
        ${[
          renderFirstAlarmSteps(state),
          ...state.servers.map(renderServerCard),
          renderTeammateCard(state.teammates),
          renderAccountCard(state.account),
          renderRequestCard(requestCounts),
        ]}
      </main>
      <output id="toast"></output>
      <script type="module" src="/public/controlPage.js"></script>`,
  );
}
