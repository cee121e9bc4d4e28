import type { MailLink } from '@rambla/core';
import { createHtml, type Html } from '../../html/createHtml';
import { renderIcon, type Page } from './pageLayout';

const TITLE = 'Delete your account';

function renderField(label: string, attributes: Html, value: string, error?: string): Html {
  const errorAttributes = error && createHtml`aria-invalid="true" aria-describedby="error"`;
  return createHtml`<div class="field">
    <label for="field">${label}</label>
    <input id="field" ${attributes} value="${value}" ${errorAttributes} required />
    ${error && createHtml`<p id="error" class="error" role="alert">${error}</p>`}
  </div>`;
}

export function createDeletionRequestPage({ email }: MailLink, error?: string): Page {
  const attributes = createHtml`name="email" type="email" autocomplete="email"`;
  return {
    title: TITLE,
    body: createHtml`<section class="card">
        ${renderIcon('bin', 'danger')}
        <h1>${TITLE}</h1>
        <p>You don’t need the app. We’ll e-mail you a code to check that it’s you.</p>
        <form method="post" action="/delete-account">
          ${renderField('E-mail address', attributes, email, error)}
          <button class="button">Send me a code</button>
        </form>
      </section>
      <section class="card">
        <h2>What is deleted</h2>
        <ul>
          <li>Your e-mail address, name and password</li>
          <li>Your favourites and itineraries</li>
          <li>Your trail and hunt progress</li>
        </ul>
        <p>
          To clear your phone too, uninstall the app. Or do both at once in the app, under
          <b>Me</b>, then <b>Delete my data</b>.
        </p>
      </section>`,
  };
}

export function createDeletionConfirmPage(
  { email, code, linkToken }: MailLink,
  error?: string,
): Page {
  const attributes = createHtml`name="code" inputmode="numeric" autocomplete="one-time-code"`;
  return {
    title: TITLE,
    body: createHtml`<section class="card">
      ${renderIcon('envelope')}
      <h1>Confirm it’s you</h1>
      <p>
        We sent a code to <b>${email}</b>. Confirming deletes the account and everything in it
        straight away. It can’t be undone.
      </p>
      <form method="post" action="/delete-account/confirm">
        <input type="hidden" name="email" value="${email}" />
        ${linkToken && createHtml`<input type="hidden" name="linkToken" value="${linkToken}" />`}
        ${renderField('Code from the e-mail', attributes, code, error)}
        <button class="button danger">Delete my account</button>
      </form>
      <p class="centered"><a href="/delete-account">Ask for a new code</a></p>
    </section>`,
  };
}

export function createDeletionResultPage(email: string): Page {
  return {
    title: 'Account deleted',
    body: createHtml`<section class="card">
      ${renderIcon('tick', 'success')}
      <h1>All gone. <span>Thanks for exploring.</span></h1>
      <p>
        Rambla holds no account for <b>${email}</b> now, and any phone that used it is signed out.
        You’re welcome back at any time.
      </p>
    </section>`,
  };
}
