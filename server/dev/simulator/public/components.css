.controls {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 460px), 1fr));
  gap: 12px;
  max-width: 1120px;
  margin: auto;
  padding: 20px 16px 80px;
}

.controls > header,
.steps {
  grid-column: 1 / -1;
}

.steps {
  padding: 16px;
  border-radius: 16px;
  background: var(--card-gradient);
  color: var(--on-accent);
}

.steps ol {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(100px, 1fr));
  gap: 8px;
  margin-top: 12px;
  padding: 0;
}

.steps li {
  display: grid;
  grid-template-rows: 28px 48px auto;
  gap: 8px;
  text-align: center;
}

.steps strong {
  align-self: center;
  padding: 0 8px;
  font-size: 14px;
  line-height: 18px;
}

.steps .caption {
  color: inherit;
}

.steps button {
  padding: 0 4px;
  border: 1.5px solid;
  background: none;
  color: inherit;
}

.step-number {
  display: grid;
  place-items: center;
  justify-self: center;
  width: 28px;
  border: 1.5px solid;
  border-radius: 50%;
  font-weight: 600;
}

.done .step-number {
  border-color: transparent;
  background: #23623f;
  color: var(--text-primary);
}

.steps [aria-current='step'] :is(button, .step-number) {
  border-color: transparent;
  background: var(--on-accent);
  color: var(--text-primary);
}

.card {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.row {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 8px 8px 8px 16px;
  border-top: 1px solid var(--border);
}

header.row {
  padding: 14px 16px 12px;
  border: 0;
}

.row > div {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.actions {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(128px, 1fr));
  align-items: end;
  gap: 8px;
  padding: 0 16px 16px;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding: 0 16px 16px;
}

.badge {
  padding: 4px 12px;
  border-radius: 14px;
  background: var(--tone-surface, var(--surface-raised));
  color: var(--tone, var(--text-secondary));
  font-size: 13px;
  font-weight: 600;
}

#toast:not(:empty),
.notice {
  padding: 12px 16px;
  border: 1px solid var(--tone);
  border-radius: 14px;
  background: var(--tone-surface);
}

#toast {
  position: fixed;
  inset: auto 16px 16px;
  width: fit-content;
  margin: auto;
  pointer-events: none;
}

.login,
.login form {
  display: grid;
  gap: 12px;
}

.login {
  max-width: 420px;
  margin: auto;
  padding: 32px 16px;
}

.login button {
  min-height: 52px;
}
