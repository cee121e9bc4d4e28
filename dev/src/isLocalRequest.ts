const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Whether a request comes from this machine, and not from another site's page in its browser. */
export function isLocalRequest(remoteAddress = '', origin?: string): boolean {
  return LOOPBACK_ADDRESSES.includes(remoteAddress) && (!origin || LOOPBACK_ORIGIN.test(origin));
}
