import type { Express, Router } from 'express';
import type { Method } from './TestApi';

interface Route {
  method: Method;
  /** As declared, such as `/admin/api/venues/:id`. */
  path: string;
}

/** `rawPath`, the mount path, is missing from Express's types. */
type Layer = Router['stack'][number] & { rawPath: string };

function listRouterRoutes(router: Pick<Router, 'stack'>, prefix: string): Route[] {
  return (router.stack as Layer[]).flatMap((layer) => {
    if (layer.route) {
      const path = prefix + layer.route.path;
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
