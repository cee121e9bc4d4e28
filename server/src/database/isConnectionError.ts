/** Socket errors; SQLSTATE classes 08 (connection), 53 (resources) and 57 (shutdown, timeout). */
const CONNECTION_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH|ENOTFOUND|EAI_|08|53|57)/;

/** The errors that node-postgres raises itself have no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection)/;

export function isConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code = '' } = error as NodeJS.ErrnoException;
  return CONNECTION_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
