import { html } from 'hono/html';
import { renderCardHeader, renderRow } from './components';
import type { Html } from './renderDocument';
import type { TeammateState } from '../control/state';

const RESPONSE_LABELS: Record<TeammateState['response'], string> = {
  confirmed: "It's real",
  unavailable: "Can't come",
  falseAlarm: 'False alarm',
  none: 'No answer',
};

function renderTeammateRow({
  name,
  response,
  receivedAlarmCount,
}: TeammateState): Html {
  const path = `/teammates/${encodeURIComponent(name)}`;
  const caption = `${RESPONSE_LABELS[response]} · rung ${receivedAlarmCount}×`;
  return renderRow(name, caption, [
    {
      label: 'Raise alarm',
      path: `${path}/alarm`,
      confirmation: `${name}'s alarm tripped on Ironwood.`,
    },
    {
      label: 'Share marker',
      path: `${path}/marker`,
      confirmation: `${name} shared a marker near the middle of Ironwood.`,
    },
    {
      label: 'Leave',
      path: `${path}/remove`,
      confirmation: `${name} left the squad.`,
      variant: 'quiet',
    },
  ]);
}

export function renderTeammateCard(teammates: TeammateState[]): Html {
  const options = Object.entries(RESPONSE_LABELS).map(
    ([value, label]) => html`<option value="${value}">${label}</option>`,
  );
  const caption = 'Create a squad on the phone, then paste its invite code';
  return html`<section class="card" aria-label="Add a teammate">
    ${renderCardHeader('Add a teammate', caption)}
    <form
      class="actions"
      data-path="/teammates"
      data-confirmation="A teammate joined your squad."
    >
      <label class="caption"
        >Invite code <input name="inviteCode" required autocomplete="off"
      /></label>
      <label class="caption"
        >Answer to a raid
        <select name="response">
          ${options}
        </select></label
      >
      <button class="primary">Add teammate</button>
    </form>
    <div id="teammates" data-live>${teammates.map(renderTeammateRow)}</div>
  </section>`;
}
