import { html } from 'hono/html';
import { renderButton, type ButtonOptions } from './components';
import { getDeviceButtons } from './renderDeviceRow';
import { getPairServerButton, isConnected } from './renderServerCard';
import type { Html } from './renderDocument';
import type { SimulatorState } from '../control/state';

interface Step {
  isDone: boolean;
  caption: string;
  button?: ButtonOptions;
}

function describePairing(isSent: boolean, isAccepted: boolean): string {
  if (isAccepted) {
    return 'Paired and live';
  }
  return `${isSent ? 'Now' : 'Then'} tap Accept on the phone`;
}

function getSteps({ account, servers: [server] }: SimulatorState): Step[] {
  const alarm = server?.devices[0];
  if (!alarm) {
    return [];
  }
  const { pair, trigger } = getDeviceButtons(server, alarm);
  const isAlarmLive = alarm.subscriberCount > 0 && !alarm.isDestroyed;
  return [
    {
      isDone: account.isSignedIn,
      caption: account.isSignedIn
        ? `Signed in as ${account.name}`
        : 'Choose any test player',
    },
    {
      isDone: isConnected(server),
      caption: describePairing(server.isPaired, isConnected(server)),
      button: {
        ...getPairServerButton(server),
        isDisabled: !account.isSignedIn,
      },
    },
    {
      isDone: isAlarmLive,
      caption: describePairing(alarm.isPaired, isAlarmLive),
      button: { ...pair, label: 'Pair alarm', isDisabled: !account.isSignedIn },
    },
    {
      isDone: alarm.triggerCount > 0,
      caption: 'The phone rings',
      button: { ...trigger, label: 'Trigger alarm' },
    },
  ];
}

function renderStep(step: Step, index: number, isCurrent: boolean): Html {
  const { isDone, caption, button } = step;
  return html`<li
    class="${isDone ? 'done' : ''}"
    aria-current="${isCurrent ? 'step' : 'false'}"
  >
    <span class="step-number">${isDone ? '✓' : index + 1}</span>
    ${button ? renderButton(button) : html`<strong>Sign in on the phone</strong>`}
    <p class="caption">${caption}</p>
  </li>`;
}

export function renderFirstAlarmSteps(state: SimulatorState): Html {
  const steps = getSteps(state);
  const currentIndex = steps.findIndex(({ isDone }) => !isDone);
  return html`<section
    id="first-alarm"
    class="steps"
    aria-label="Your first alarm"
    data-live
  >
    <h2>Your first alarm</h2>
    <ol>
      ${steps.map((step, index) => renderStep(step, index, index === currentIndex))}
    </ol>
  </section>`;
}
