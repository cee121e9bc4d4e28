import { Router } from 'express';

export function createHealthRouter(checkDatabase: () => Promise<void>): Router {
  return Router().get('/health', async (_request, response) => {
    await checkDatabase();
    response.json({ status: 'ok' });
  });
}
