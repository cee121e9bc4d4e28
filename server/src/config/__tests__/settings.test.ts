import { describe, expect, it } from 'vitest';
import { getContactEmail, readSettings, serverSettingsSchema } from '../settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/rambla',
  SMTP_URL: 'smtps://user:secret@smtp.example.com',
  MAIL_FROM: 'Rambla <hello@example.com>',
  PUBLIC_URL: 'https://rambla.example.com/',
};

function readWith(overrides: NodeJS.ProcessEnv) {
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
    ['PORT', '70000'],
    ['TRUSTED_PROXY_COUNT', 'true'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => readWith({ [name]: value })).toThrow(`${name} must`);
  });

  it('treats an empty variable as unset', () => {
    expect(readWith({ PORT: '' }).PORT).toBe(4000);
  });

  it('trusts no proxy by default', () => {
    expect(readWith({}).TRUSTED_PROXY_COUNT).toBe(0);
  });

  it('removes the trailing slash of PUBLIC_URL', () => {
    expect(readWith({}).PUBLIC_URL).toBe('https://rambla.example.com');
  });
});

describe('getContactEmail', () => {
  it('defaults to the address in MAIL_FROM', () => {
    expect(getContactEmail(readWith({}))).toBe('hello@example.com');
  });
});
