import { describe, expect, it } from 'vitest';
import { setUpPostgresApi } from '../../../__tests__/support/setUpPostgresApi';
import { createEmail, PostgresTestApi } from '../../../__tests__/support/TestApi';

const getApi = setUpPostgresApi();

function submitForm(path: string, fields: Record<string, string>) {
  return getApi().sendRequest('post', path, String(new URLSearchParams(fields)));
}

async function requestDeletion() {
  const session = await getApi().signIn();
  const { email } = session.user;
  await submitForm('/delete-account', { email }).expect(200);
  const link = getApi().getLatestLink(email);
  return { session, email, link, code: link.searchParams.get('code')! };
}

describe('the deletion page', () => {
  it('deletes the account once the code is confirmed', async () => {
    const { session, email, code } = await requestDeletion();

    await submitForm('/delete-account/confirm', { email, code }).expect(200);

    await getApi().sendRequestAs(session, 'get', '/me').expect(401);
  });

  it('keeps the account when the e-mailed link is only opened', async () => {
    const { session, link } = await requestDeletion();

    await getApi()
      .sendRequest('get', link.pathname + link.search)
      .expect(200);

    await getApi().sendRequestAs(session, 'get', '/me').expect(200);
  });

  it('puts the link’s token into the confirmation form', async () => {
    const { link } = await requestDeletion();

    const { text } = await getApi().sendRequest('get', link.pathname + link.search);

    expect(text).toContain(`name="linkToken" value="${link.searchParams.get('linkToken')}"`);
  });

  it('keeps the account when the code belongs to another address', async () => {
    const { session, email } = await requestDeletion();
    const { code } = await requestDeletion();

    await submitForm('/delete-account/confirm', { email, code }).expect(400);

    await getApi().sendRequestAs(session, 'get', '/me').expect(200);
  });

  it('shows invalid input again as text', async () => {
    const { text } = await submitForm('/delete-account', { email: '"><script>' });

    expect(text).toContain('value="&quot;&gt;&lt;script&gt;"');
  });
});

describe('the sign-in link page', () => {
  it('passes the whole link to the app', async () => {
    const { email } = await getApi().requestLink(createEmail());
    const { pathname, search } = getApi().getLatestLink(email);

    const { text } = await getApi().sendRequest('get', pathname + search);

    expect(text).toContain(`"rambla://sign-in${search.replaceAll('&', '&amp;')}"`);
  });

  it('opens the app that has the configured link scheme', async () => {
    const api = new PostgresTestApi(getApi().pool, { linkScheme: 'rambla-aachen' });
    const { email } = await api.requestLink(createEmail());
    const { pathname, search } = api.getLatestLink(email);

    const { text } = await api.sendRequest('get', pathname + search);

    expect(text).toContain('href="rambla-aachen://sign-in?');
  });

  it('explains a link whose token is cut off', async () => {
    const { email } = await getApi().requestLink(createEmail());
    const { pathname, search } = getApi().getLatestLink(email);

    const { text } = await getApi().sendRequest('get', pathname + search.slice(0, -1));

    expect(text).toContain('This link is incomplete');
  });

  it('explains a link without a code', async () => {
    const { text } = await getApi()
      .sendRequest('get', '/auth/link?email=a%40example.com')
      .expect(400);

    expect(text).toContain('This link is incomplete');
  });
});

describe.each(['/', '/privacy'])('the page at %s', (path) => {
  it('gives the contact address', async () => {
    const { text } = await getApi().sendRequest('get', path);

    expect(text).toContain('mailto:privacy@example.com');
  });

  it('names the operator and its postal address', async () => {
    const operator = { name: 'City Hall', postalAddress: '1 Main Street', email: 'a@example.com' };

    const { text } = await new PostgresTestApi(getApi().pool, { operator }).sendRequest(
      'get',
      path,
    );

    expect(text).toMatch(/City Hall<\/b> runs Rambla.*1 Main Street/s);
  });

  it('leaves out the sentence about the operator if it has no name', async () => {
    const { text } = await getApi().sendRequest('get', path);

    expect(text).not.toContain('runs Rambla');
  });

  it('links to fonts that the server has', async () => {
    const { text } = await getApi().sendRequest('get', path);

    await getApi()
      .sendRequest('get', text.match(/\/fonts\/[^)]+/)![0])
      .expect(200);
  });
});
