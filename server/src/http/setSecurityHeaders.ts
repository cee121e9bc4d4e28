import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function setSecurityHeaders(publicUrl: string): RequestHandler {
  const isHttps = publicUrl.startsWith('https:');
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // A venue's photo may be on any site.
        imgSrc: ["'self'", 'data:', 'blob:', 'https:', 'http:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
    strictTransportSecurity: isHttps,
  });
}
