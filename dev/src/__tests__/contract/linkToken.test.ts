import type { MailLink } from '@rambla/core';
import { createEmail, type TestApi } from '@rambla/server/src/__tests__/support/TestApi';
import { createToken } from '@rambla/server/src/security/tokens';
import { addMinutes } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';
import { describeContract } from './describeContract';

describeContract((createApi) => {
  let api: TestApi;
  let link: MailLink;
  beforeEach(async () => {
    api = createApi();
    link = await api.requestLink(createEmail());
  });

  const verifyLink = (overrides: Partial<MailLink> = {}) =>
    api.sendRequest('post', '/auth/verify', { ...link, ...overrides });
  const verifyCodeAlone = () => verifyLink({ linkToken: undefined });

  describe('a link’s token', () => {
    it('works once, also when two requests race', async () => {
      const responses = await Promise.all([verifyLink(), verifyLink()]);

      expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
    });

    it.each([
      [14, 200],
      [15, 400],
    ])('after %i minutes gets a %i', async (minutes, expectedStatus) => {
      api.now = addMinutes(api.now, minutes);

      await verifyLink().expect(expectedStatus);
    });

    it('outlives the purge of its expired code', async () => {
      await api.storage.purgeExpired(addMinutes(api.now, 14));

      await verifyLink().expect(200);
    });

    it('outlives a newer code', async () => {
      await api.requestCode(link.email);

      await verifyLink().expect(200);
    });

    it('is refused if it is wrong, although the code is right', async () => {
      await verifyLink({ linkToken: createToken() }).expect(400);
    });

    it('is refused for another address', async () => {
      const { linkToken } = await api.requestLink(createEmail());

      await verifyLink({ linkToken }).expect(400);
    });

    it('is refused once its code is used', async () => {
      await verifyCodeAlone().expect(200);

      await verifyLink().expect(400);
    });

    it('is refused once a newer link is used', async () => {
      await verifyLink(await api.requestLink(link.email)).expect(200);

      await verifyLink().expect(400);
    });

    it('uses up its code', async () => {
      await verifyLink().expect(200);

      await verifyCodeAlone().expect(400);
    });
  });
});
