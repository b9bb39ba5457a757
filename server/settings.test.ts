import { expect, test } from 'vitest';

import { readSettings, serverSettingsSchema } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://localhost/ptarmigan',
  SIGNING_SECRET: 'x'.repeat(32),
  AGENCY_NAME: 'Example Agency',
  PUBLIC_URL: 'https://licences.example.test/',
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'licences@example.test',
};

test('optional settings have defaults', () => {
  expect(readSettings(serverSettingsSchema, ENVIRONMENT)).toMatchObject({
    PORT: 4000,
    APP_URL: 'ptarmigan://',
  });
});

test.each(Object.keys(ENVIRONMENT))('an empty %s is reported as missing', (name) => {
  expect(() => readSettings(serverSettingsSchema, { ...ENVIRONMENT, [name]: '' })).toThrow(
    `Setting ${name} is missing.`,
  );
});

test('an invalid setting is named without its value', () => {
  expect(() =>
    readSettings(serverSettingsSchema, { ...ENVIRONMENT, SIGNING_SECRET: 'hunter2' }),
  ).toThrow(/^Setting SIGNING_SECRET is invalid: must have at least 32 characters\.$/);
});

test('TRUSTED_PROXIES takes addresses and ranges', () => {
  const TRUSTED_PROXIES = '127.0.0.1, 10.0.0.0/8,::1,fd00::/64';
  expect(readSettings(serverSettingsSchema, { ...ENVIRONMENT, TRUSTED_PROXIES })).toMatchObject({
    TRUSTED_PROXIES,
  });
});

test.each(['true', '10.0.0.0/33', '10.0.0.0/', '127.0.0.1,'])(
  'TRUSTED_PROXIES=%s is refused',
  (value) => {
    expect(() =>
      readSettings(serverSettingsSchema, { ...ENVIRONMENT, TRUSTED_PROXIES: value }),
    ).toThrow('Setting TRUSTED_PROXIES is invalid');
  },
);
