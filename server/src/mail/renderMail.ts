import { FONT_FAMILY, fontSizes, fontWeights, palettes, radii, spacing } from '@rambla/tokens';
import { createHtml, Html } from '../html/createHtml';
import type { Mail } from './mailer';

interface MailContent {
  subject: string;
  heading: string;
  introduction: string;
  action: { label: string; url: string };
  code?: { label: string; value: string };
  note: string;
}

const { light, dark } = palettes;
const FONT = `font-family:${FONT_FAMILY},ui-rounded,system-ui,Helvetica,Arial,sans-serif`;
const BOLD = `font-weight:${fontWeights.bold}`;

/** Many mail clients drop style sheets, so the light theme is inline. */
const STYLES = {
  page: `background:${light.background};padding:${spacing.xxl}px ${spacing.lg}px`,
  column: `max-width:480px;${FONT};font-size:${fontSizes.body}px;line-height:1.5;text-align:left`,
  wordmark: `padding:0 ${spacing.xl}px ${spacing.lg}px;color:${light.accent};font-size:${fontSizes.heading}px;${BOLD}`,
  card: `background:${light.card};color:${light.text};border-radius:${radii.card}px;padding:${spacing.xxl}px ${spacing.xl}px`,
  heading: `margin:0 0 ${spacing.sm}px;font-size:${fontSizes.heading}px;line-height:1.2;${BOLD}`,
  paragraph: `margin:0 0 ${spacing.xl}px;color:${light.muted}`,
  button: `display:block;background:${light.primary};color:${light.onPrimary};border-radius:${radii.pill}px;padding:${spacing.lg}px;text-align:center;text-decoration:none;${BOLD}`,
  codeLabel: `margin:${spacing.xl}px 0 ${spacing.sm}px;color:${light.muted};text-align:center`,
  code: `margin:0;background:${light.soft};border-radius:${radii.tile}px;padding:${spacing.md}px;font-size:${fontSizes.heading}px;letter-spacing:${spacing.xs}px;text-align:center;${BOLD}`,
  note: `padding:${spacing.lg}px ${spacing.xl}px;color:${light.muted};font-size:${fontSizes.meta}px`,
};

const DARK_STYLE_SHEET = new Html(`<style>@media (prefers-color-scheme: dark) {
  body, .page { background: ${dark.background} !important }
  .card { background: ${dark.card} !important; color: ${dark.text} !important }
  .wordmark { color: ${dark.accent} !important }
  .muted { color: ${dark.muted} !important }
  .code { background: ${dark.soft} !important }
  .button { background: ${dark.primary} !important }
}</style>`);

function renderHtml({ subject, heading, introduction, action, code, note }: MailContent): Html {
  const codeSection =
    code &&
    createHtml`<p class="muted" style="${STYLES.codeLabel}">${code.label}</p>
      <p class="code" style="${STYLES.code}">${code.value}</p>`;

  return createHtml`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <title>${subject}</title>
        ${DARK_STYLE_SHEET}
      </head>
      <body style="margin:0;background:${light.background}">
        <div class="page" align="center" style="${STYLES.page}">
          <table role="presentation" width="100%" cellspacing="0" style="${STYLES.column}">
            <tr>
              <td class="wordmark" style="${STYLES.wordmark}">Rambla</td>
            </tr>
            <tr>
              <td class="card" style="${STYLES.card}">
                <h1 style="${STYLES.heading}">${heading}</h1>
                <p class="muted" style="${STYLES.paragraph}">${introduction}</p>
                <a class="button" href="${action.url}" style="${STYLES.button}">${action.label}</a>
                ${codeSection}
              </td>
            </tr>
            <tr>
              <td class="muted" style="${STYLES.note}">${note}</td>
            </tr>
          </table>
        </div>
      </body>
    </html>`;
}

function renderText({ heading, introduction, action, code, note }: MailContent): string {
  const paragraphs = [
    heading,
    introduction,
    `${action.label}:\n${action.url}`,
    code && `${code.label}:\n${code.value}`,
    note,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}

export function renderMail(content: MailContent): Mail {
  return { subject: content.subject, text: renderText(content), html: renderHtml(content).markup };
}
