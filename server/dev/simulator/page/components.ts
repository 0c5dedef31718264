import { html } from 'hono/html';
import type { Html } from './renderDocument';

export interface ButtonOptions {
  label: string;
  /** Path below /control. */
  path: string;
  /** Shown after the request succeeds. */
  confirmation: string;
  body?: object;
  variant?: 'primary' | 'quiet';
  isDisabled?: boolean;
}

export function renderButton(options: ButtonOptions): Html {
  return html`<button
    type="button"
    class="${options.variant}"
    data-path="${options.path}"
    data-body="${JSON.stringify(options.body ?? {})}"
    data-confirmation="${options.confirmation}"
    ${options.isDisabled ? 'disabled' : ''}
  >
    ${options.label}
  </button>`;
}

export function renderBadge(
  label: string,
  tone?: 'success' | 'warning' | 'danger',
): Html {
  return html`<span class="badge ${tone}">${label}</span>`;
}

export function renderCardHeader(
  title: string,
  caption: string,
  accessory?: Html,
): Html {
  return html`<header class="row">
    <div>
      <h2>${title}</h2>
      <p class="caption">${caption}</p>
    </div>
    ${accessory}
  </header>`;
}

export function renderRow(
  title: string,
  caption: string,
  buttons: ButtonOptions[],
): Html {
  return html`<div class="row" role="group" aria-label="${title}">
    <div>
      <strong>${title}</strong>
      <p class="caption">${caption}</p>
    </div>
    ${buttons.map(renderButton)}
  </div>`;
}
