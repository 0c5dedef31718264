@font-face {
  font-family: Bitter;
  font-weight: 700;
  src: url('/fonts/Bitter-Bold.ttf');
}
@font-face {
  font-family: Inter;
  src: url('/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/fonts/Inter-SemiBold.ttf');
}

:root {
  color-scheme: dark;
  --background-top: #2a2420;
  --background: #191614;
  --surface: #2f2925;
  --surface-raised: #3c342e;
  --border: #463d35;
  --text-primary: #f4eee4;
  --text-secondary: #b9ac9c;
  --accent: #ff8b43;
  --on-accent: #1f1a16;
  --card-gradient: linear-gradient(#edb675, #c49a66);
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100vh;
  background: linear-gradient(var(--background-top), var(--background) 500px);
  color: var(--text-primary);
  font:
    15px/21px Inter,
    system-ui,
    sans-serif;
}

h1 {
  font:
    700 26px/34px Bitter,
    serif;
}

h2 {
  font:
    700 18px/24px Bitter,
    serif;
}

strong {
  font-weight: 600;
}

button,
input,
select {
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: var(--text-primary);
  font:
    14px/18px Inter,
    system-ui,
    sans-serif;
}

button {
  background: var(--surface-raised);
  font-weight: 600;
  cursor: pointer;
}

button.primary {
  border-color: transparent;
  background: var(--accent);
  color: var(--on-accent);
}

button.quiet {
  border-color: transparent;
  background: none;
  color: var(--text-secondary);
}

button:enabled:hover {
  filter: brightness(1.15);
}

button:enabled:active {
  scale: 0.97;
}

button:disabled {
  opacity: 0.45;
  cursor: not-allowed;
}

:focus-visible {
  outline: 2px solid var(--text-primary);
  outline-offset: 2px;
}

label {
  display: grid;
  gap: 4px;
}

label > * {
  width: 100%;
  min-width: 0;
}

.caption {
  color: var(--text-secondary);
  font-size: 13px;
  line-height: 18px;
}

.overline {
  color: var(--text-secondary);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.success {
  --tone: #93c9a8;
  --tone-surface: #28382f;
}

.warning,
.notice {
  --tone: #f2c14e;
  --tone-surface: #41361c;
}

.danger {
  --tone: #ff8a80;
  --tone-surface: #482624;
}
