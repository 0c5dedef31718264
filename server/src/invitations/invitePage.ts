import { createHash } from 'node:crypto';
import { APP_LINK_PREFIX, INVITE_CODE_LENGTH } from '@breachbell/domain';

const STYLE = `
  * { box-sizing: border-box; margin: 0; }
  [hidden] { display: none; }
  body {
    min-height: 100dvh; display: grid; place-items: center; padding: 24px;
    background: linear-gradient(#2a2420, #191614 60%); color: #f4eee4;
    font: 16px/1.45 Inter, system-ui, sans-serif; text-align: center;
  }
  main { width: 100%; max-width: 360px; }
  main > * + *, section > * + * { margin-top: 16px; }
  h1, code { font: 700 28px/1.2 Bitter, Georgia, serif; }
  p { color: #b9ac9c; }
  a {
    display: block; padding: 15px; border-radius: 14px; background: #ff8b43;
    color: #1f1a16; font-weight: 600; text-decoration: none;
  }
  a:active { opacity: 0.8; }
  div {
    padding: 16px; border: 1px solid #463d35; border-radius: 16px;
    background: #2f2925;
  }
  div p, small { font-size: 14px; color: #b9ac9c; }
  small { display: block; }
  code {
    display: block; margin: 4px 0 12px; font-size: 22px; user-select: all;
    -webkit-user-select: all; overflow-wrap: anywhere;
  }
  code:last-child { margin-bottom: 0; font-size: 18px; }
`;

// The code is in the fragment, which only the browser can read.
const SCRIPT = `
  function showInvitation() {
    const code = location.hash.slice(1);
    const isComplete = /^[0-9a-z]{${INVITE_CODE_LENGTH}}$/i.test(code.replaceAll('-', ''));
    const link = location.origin + location.pathname + location.hash;
    document.getElementById('invitation').hidden = !isComplete;
    document.getElementById('incomplete').hidden = isComplete;
    document.getElementById('code').textContent = code;
    document.getElementById('service').textContent = location.host;
    document.getElementById('open').href = '${APP_LINK_PREFIX}' + encodeURIComponent(link);
  }
  addEventListener('hashchange', showInvitation);
  showInvitation();
`;

const LOGO = `<svg width="72" height="72" viewBox="0 0 96 96" aria-hidden="true">
  <rect width="96" height="96" rx="24" fill="#ff9a4d"/>
  <path d="M48 17a4.5 4.5 0 0 1 4.5 4.7C62 23.8 67 31.5 67 42c0 11 2.5 15 6.5 19.5 2 2.4.5 5.5-2.5 5.5H25c-3 0-4.5-3.1-2.5-5.5C26.5 57 29 53 29 42c0-10.5 5-18.2 14.5-20.3A4.5 4.5 0 0 1 48 17ZM39.5 71h17a8.5 8.5 0 0 1-17 0Z" fill="#1f1a16"/>
  <path d="m51.5 31-11 17h7l-3 13.5L56 43.5h-7.2Z" fill="#ff9a4d"/>
</svg>`;

/** The same for every invite, so it reveals nothing about a squad. */
export const INVITE_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta name="theme-color" content="#2a2420">
<title>Join a squad on Breachbell</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<main>
  ${LOGO}
  <section id="invitation" hidden>
    <h1>You’re invited</h1>
    <p>Join the squad, and a raid on its base rings your phone.</p>
    <a id="open">Open in Breachbell</a>
    <div>
      <p>Or type this code in the app</p>
      <code id="code"></code>
      <p>with this service</p>
      <code id="service"></code>
    </div>
    <p>No app yet? Ask your teammate for it, then open this link again.</p>
  </section>
  <section id="incomplete" hidden>
    <h1>This link is cut off</h1>
    <p>Its code is missing. Ask your teammate to send the whole link again.</p>
  </section>
  <noscript><p>Copy this page’s address, and paste it into Breachbell.</p></noscript>
  <small>Breachbell is an independent fan companion for Rust.</small>
</main>
<script>${SCRIPT}</script>
</html>`;

function formatHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src ${formatHashSource(SCRIPT)}`,
  `style-src ${formatHashSource(STYLE)}`,
  'img-src data:',
  "frame-ancestors 'none'",
].join('; ');
