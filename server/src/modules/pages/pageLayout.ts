import { palettes } from '@rambla/tokens';
import { createHtml, type Html } from '../../html/createHtml';
import { PAGE_STYLES } from './pageStyles';

export interface Page {
  title: string;
  body: Html;
  isWide?: boolean;
}

const LOGO = createHtml`<svg
  xmlns="http://www.w3.org/2000/svg"
  viewBox="0 0 100 100"
  width="40"
  height="40"
  fill="none"
  stroke-linecap="round"
  stroke-linejoin="round"
  aria-hidden="true"
>
  <rect width="100" height="100" rx="26" fill="${palettes.light.primary}" />
  <path
    d="M36 62V36a11 11 0 0 1 11-11h5a13 13 0 0 1 0 26h-4l15 11"
    stroke="${palettes.light.onPrimary}"
    stroke-width="9"
  />
  <path d="M26 77q6-6 12 0t12 0 12 0 12 0" stroke="${palettes.dark.accent}" stroke-width="5" />
</svg>`;

const ICON_PATHS = {
  phone: 'M8 3h8a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2zM11 17.5h2',
  envelope: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM4 7l8 6 8-6',
  bin: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5M14 11v5',
  tick: 'M5 13l5 5 9-11',
  warning: 'M12 4l9 16H3zM12 10v4M12 17v.1',
};

export function renderIcon(name: keyof typeof ICON_PATHS, tone?: 'danger' | 'success'): Html {
  return createHtml`<div class="disc ${tone}">
    <svg
      viewBox="0 0 24 24"
      width="26"
      height="26"
      fill="none"
      stroke="currentColor"
      stroke-width="2"
      stroke-linecap="round"
      stroke-linejoin="round"
      aria-hidden="true"
    >
      <path d="${ICON_PATHS[name]}" />
    </svg>
  </div>`;
}

export function renderPage({ title, body, isWide }: Page, cityName: string): string {
  return createHtml`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${title} · Rambla</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(LOGO.markup)}" />
        ${PAGE_STYLES}
      </head>
      <body class="${isWide ? 'wide' : ''}">
        <header>
          ${LOGO}
          <div><b>Rambla</b> <span>${cityName}</span></div>
        </header>
        <main>${body}</main>
        <footer>
          <a href="/privacy">Privacy</a><a href="/delete-account">Delete your account</a>
        </footer>
      </body>
    </html>`.markup;
}
