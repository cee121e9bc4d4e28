import { describe, expect, it } from 'vitest';
import { getOperator, readSettings, serverSettingsSchema } from '../settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/rambla',
  SMTP_URL: 'smtps://user:secret@smtp.example.com',
  MAIL_FROM: 'Rambla <hello@example.com>',
  PUBLIC_URL: 'https://rambla.example.com/',
};

function readTestSettings(overrides: NodeJS.ProcessEnv) {
  return readSettings(serverSettingsSchema, { ...ENVIRONMENT, ...overrides });
}

describe('readSettings', () => {
  it('names every missing setting in one line', () => {
    expect(() => readSettings(serverSettingsSchema, {})).toThrow(
      'Invalid settings: DATABASE_URL is not set; SMTP_URL is not set; MAIL_FROM is not set; PUBLIC_URL is not set.',
    );
  });

  it.each([
    ['DATABASE_URL', 'mysql://localhost'],
    ['SMTP_URL', 'smtp.example.com'],
    ['PUBLIC_URL', 'rambla.example.com'],
    ['PUBLIC_URL', 'https://example.com/rambla'],
    ['SMTP_URL', 'smtps://user:p@ss/word@smtp.example.com'],
    ['LISTEN_ADDRESS', 'everywhere'],
    ['LINK_SCHEME', 'aachen://'],
    ['LINK_SCHEME', 'https'],
    ['PORT', '70000'],
    ['TRUSTED_PROXY_COUNT', 'true'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => readTestSettings({ [name]: value })).toThrow(`${name} must`);
  });

  it('treats an empty variable as unset', () => {
    expect(readTestSettings({ PORT: '' }).PORT).toBe(4000);
  });

  it('links to rambla:// by default', () => {
    expect(readTestSettings({}).LINK_SCHEME).toBe('rambla');
  });

  it('trusts no proxy by default', () => {
    expect(readTestSettings({}).TRUSTED_PROXY_COUNT).toBe(0);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(readTestSettings({}).PUBLIC_URL).toBe('https://rambla.example.com');
  });
});

describe('getOperator', () => {
  it('defaults to the address in MAIL_FROM', () => {
    expect(getOperator(readTestSettings({}))).toEqual({ email: 'hello@example.com' });
  });

  it('has the configured details', () => {
    const settings = readTestSettings({
      OPERATOR_NAME: 'City Hall',
      OPERATOR_ADDRESS: '1 Main Street',
      CONTACT_EMAIL: 'privacy@example.com',
    });

    expect(getOperator(settings)).toEqual({
      name: 'City Hall',
      postalAddress: '1 Main Street',
      email: 'privacy@example.com',
    });
  });
});
