import express, { type Express, type Router } from 'express';
import { createErrorHandler, rejectUnknownRoute } from '../../http/errorHandler';
import { parseLargeJsonBody } from '../../http/parseJsonBody';
import { createLogger } from '../../logger';

export const TEST_EDITOR = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'editor@example.com',
};

/** Serves one router as `createApp` does, with `TEST_EDITOR` signed in. */
export function createRouterApp(router: Router): Express {
  return express()
    .use(parseLargeJsonBody, (_request, response, next) => {
      response.locals.editor = TEST_EDITOR;
      next();
    })
    .use(router, rejectUnknownRoute, createErrorHandler(createLogger('error')));
}
