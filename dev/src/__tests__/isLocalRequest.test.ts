import { expect, it } from 'vitest';
import { isLocalRequest } from '../isLocalRequest';

it.each([
  ['127.0.0.1', undefined, true],
  ['::ffff:127.0.0.1', 'http://localhost:8082', true],
  ['::ffff:192.0.2.1', undefined, false],
  ['127.0.0.1', 'http://localhost.example.com', false],
])('isLocalRequest(%s, %s) is %s', (remoteAddress, origin, expectedResult) => {
  expect(isLocalRequest(remoteAddress, origin)).toBe(expectedResult);
});
