import { html } from 'hono/html';

export type Html = ReturnType<typeof html>;

export function renderDocument(title: string, body: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="/public/base.css" />
        <link rel="stylesheet" href="/public/components.css" />
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}
