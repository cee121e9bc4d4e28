import type { MailLink } from '@rambla/core';
import { createHtml } from '../../html/createHtml';
import { CODE_LIFETIME_MINUTES } from '../auth/auth.mail';
import { renderIcon, type Page } from './pageLayout';

export function createSignInLinkPage(link: MailLink, linkScheme: string): Page {
  const { email, code } = link;
  const appUrl = `${linkScheme}://sign-in?${new URLSearchParams(link)}`;
  return {
    title: 'Sign in',
    body: createHtml`<section class="card">
        ${renderIcon('phone')}
        <h1>Nearly there. <span>One more tap.</span></h1>
        <p>Open the app to sign in as <b>${email}</b>.</p>
        <a class="button" href="${appUrl}">Open Rambla</a>
      </section>
      <section class="card">
        <h2>Not on your phone?</h2>
        <p>
          Type this code in the app. It works once, for ${CODE_LIFETIME_MINUTES} minutes after we
          sent it.
        </p>
        <p class="code">${code}</p>
      </section>`,
  };
}

export const INCOMPLETE_LINK_PAGE: Page = {
  title: 'Link incomplete',
  body: createHtml`<section class="card">
    ${renderIcon('warning', 'danger')}
    <h1>This link is incomplete</h1>
    <p>
      Part of it may have been cut off. Go back to the e-mail and type its code in the app instead.
    </p>
  </section>`,
};
