import type { Express, Router } from 'express';
import type { Method } from './TestApi';

interface Route {
  method: Method;
  /** With `1` in place of each parameter. */
  path: string;
}

/** `rawPath`, the mount path, is missing from Express's types. */
type Layer = Router['stack'][number] & { rawPath: string };

function listRouterRoutes(router: Pick<Router, 'stack'>, prefix: string): Route[] {
  return (router.stack as Layer[]).flatMap((layer) => {
    if (layer.route) {
      const path = prefix + layer.route.path.replace(/:\w+/g, '1');
      const methods = new Set(layer.route.stack.map(({ method }) => method as Method));
      return [...methods].map((method) => ({ method, path }));
    }
    if (!('stack' in layer.handle)) return [];
    const mountPath = layer.rawPath === '/' ? '' : layer.rawPath;
    return listRouterRoutes(layer.handle as Router, prefix + mountPath);
  });
}

/** Every route of `app`, apart from the wildcard that serves the back office's pages. */
export function listRoutes(app: Express): Route[] {
  return listRouterRoutes(app.router, '').filter(({ path }) => !path.includes('*'));
}
