import { HttpError } from '../../http/HttpError';

export function createUnauthorizedError(): HttpError {
  return new HttpError(401, 'unauthorized', 'Sign in to continue.');
}

export function createInvalidCredentialsError(): HttpError {
  return new HttpError(401, 'invalid_credentials', 'That e-mail address or password isn’t right.');
}

export function createInvalidCodeError(): HttpError {
  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  return new HttpError(400, 'invalid_code', message, { field: 'code' });
}
