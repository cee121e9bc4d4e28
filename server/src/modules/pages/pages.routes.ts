import { createRequire } from 'node:module';
import { emailSchema, mailLinkSchema, type City, type MailLink } from '@rambla/core';
import { fontWeights } from '@rambla/tokens';
import express, { Router, type Request, type RequestHandler, type Response } from 'express';
import * as z from 'zod';
import type { Operator } from '../../config/settings';
import { toHttpError } from '../../http/errorHandler';
import { getClientKey } from '../../http/getClientKey';
import { parseInput } from '../../http/parseInput';
import type { Logger } from '../../logger';
import type { AuthService } from '../auth/auth.service';
import {
  createDeletionConfirmPage,
  createDeletionRequestPage,
  createDeletionResultPage,
} from './deleteAccount.page';
import { createHomePage } from './home.page';
import { renderPage, type Page } from './pageLayout';
import { getFontFileName } from './pageStyles';
import { createPrivacyPage } from './privacy.page';
import { createSignInLinkPage, INCOMPLETE_LINK_PAGE } from './signInLink.page';

interface PagesDependencies {
  authService: AuthService;
  logger: Logger;
  city: City;
  linkScheme: string;
  operator: Operator;
}

const EMPTY_FORM = { email: '', code: '' };

/** Accepts anything, so that a form can be shown again with what was typed. */
const formValuesSchema = z
  .object({
    email: z.string().catch(''),
    code: z.string().catch(''),
    linkToken: z.string().optional().catch(undefined),
  })
  .catch(EMPTY_FORM);
const parseFormBody = express.urlencoded({ limit: '4kb' });

/** No GET changes anything, because mail scanners open the links in e-mails. */
export function createPagesRouter(dependencies: PagesDependencies): Router {
  const { authService, logger, city, linkScheme, operator } = dependencies;
  const router = Router();

  function sendPage(response: Response, page: Page, status = 200): void {
    response.status(status).set('Cache-Control', 'no-store').send(renderPage(page, city.name));
  }

  function createFormHandler(
    createFormPage: (values: MailLink, error: string) => Page,
    submitForm: (values: MailLink, request: Request) => Promise<Page>,
  ): RequestHandler {
    return async (request, response) => {
      const values = formValuesSchema.parse(request.body);
      try {
        sendPage(response, await submitForm(values, request));
      } catch (err) {
        const { status, message } = toHttpError(err);
        if (status >= 500) logger.error({ err }, 'Request failed');
        sendPage(response, createFormPage(values, message), status);
      }
    };
  }

  router.get('/', (_request, response) => sendPage(response, createHomePage(city.name, operator)));

  router.get('/privacy', (_request, response) => sendPage(response, createPrivacyPage(operator)));

  router.get('/auth/link', (request, response) => {
    const link = mailLinkSchema.safeParse(request.query).data;
    if (link) sendPage(response, createSignInLinkPage(link, linkScheme));
    else sendPage(response, INCOMPLETE_LINK_PAGE, 400);
  });

  router.get('/delete-account', (_request, response) => {
    sendPage(response, createDeletionRequestPage(EMPTY_FORM));
  });

  router.post(
    '/delete-account',
    parseFormBody,
    createFormHandler(createDeletionRequestPage, async (values, request) => {
      const email = parseInput(emailSchema, values.email);
      await authService.sendDeletionCode({ email, clientKey: getClientKey(request) });
      return createDeletionConfirmPage({ email, code: '' });
    }),
  );

  router.get('/delete-account/confirm', (request, response) => {
    const link = mailLinkSchema.safeParse(request.query).data;
    if (link) sendPage(response, createDeletionConfirmPage(link));
    else response.redirect('/delete-account');
  });

  router.post(
    '/delete-account/confirm',
    parseFormBody,
    createFormHandler(createDeletionConfirmPage, async (values, request) => {
      const link = parseInput(mailLinkSchema, values);
      await authService.deleteAccountWithCode(link, getClientKey(request));
      return createDeletionResultPage(link.email);
    }),
  );

  for (const fileName of Object.values(fontWeights).map(getFontFileName)) {
    const filePath = createRequire(import.meta.url).resolve(
      `@fontsource/quicksand/files/${fileName}`,
    );
    router.get(`/fonts/${fileName}`, (_request, response) => {
      response.sendFile(filePath, { maxAge: '30d', dotfiles: 'allow' });
    });
  }

  return router;
}
