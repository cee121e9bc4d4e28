import { createHtml, Html } from '@rambla/server/src/html/createHtml';
import { renderPage } from '@rambla/server/src/modules/pages/pageLayout';
import { Router, type RequestHandler } from 'express';
import { isLocalRequest } from './isLocalRequest';
import type { InboxMessage, SmtpInbox } from './startSmtpInbox';

function renderSummary({ id, to, subject, receivedAt }: InboxMessage): string {
  return createHtml`<section class="card">
    <h2><a href="/dev/mail/${id}">${subject}</a></h2>
    <p>To <b>${to}</b> at ${new Date(receivedAt).toLocaleTimeString('en-GB')}</p>
  </section>`.markup;
}

export const requireLocalRequest: RequestHandler = ({ socket, headers }, response, next) => {
  if (isLocalRequest(socket.remoteAddress, headers.origin)) next();
  else response.status(403).type('text').send('The inbox is served only to localhost.');
};

/** Serves the inbox as JSON at /dev/inbox, and as pages at /dev/mail. */
export function createInboxRouter({ messages }: SmtpInbox): Router {
  return Router()
    .get('/dev/inbox', (_request, response) => response.json(messages))
    .get('/dev/mail', (_request, response) => {
      const body = createHtml`<h1>Inbox</h1>
        <p>Mail from the development server arrives here, and nowhere else. Reload to see more.</p>
        ${new Html(messages.map(renderSummary).join(''))}`;
      response.send(renderPage({ title: 'Inbox', body, isWide: true }, 'development'));
    })
    .get('/dev/mail/:id', (request, response, next) => {
      const message = messages.find(({ id }) => id === request.params.id);
      if (message) response.send(message.html);
      else next();
    });
}
