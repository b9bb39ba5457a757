import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from './smtpMailer';

const SENDER = 'Licensing <licences@example.test>';
const MESSAGE = { to: 'ada@example.test', subject: 'Your code', text: 'Hello from Utqiaġvik' };

async function startSmtpServer() {
  const received: { recipients: string[]; subject: string; text: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) =>
      password === 'secret'
        ? callback(null, { user: username })
        : callback(new Error('Wrong password')),
    onData: async (stream, { envelope }, callback) => {
      const { subject, text } = await simpleParser(stream);
      received.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        subject,
        text: text.trim(),
      });
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => smtpServer.close());
  return { received, address: `127.0.0.1:${(listener.address() as AddressInfo).port}` };
}

test('mail reaches the SMTP server in the URL', async () => {
  const { received, address } = await startSmtpServer();
  await createSmtpMailer(`smtp://user:secret@${address}`, SENDER).sendMail(MESSAGE);
  expect(received).toEqual([
    { recipients: [MESSAGE.to], subject: MESSAGE.subject, text: MESSAGE.text },
  ]);
});

test('a line break in the subject adds no header', async () => {
  const { received, address } = await startSmtpServer();
  const subject = 'Hello\r\nBcc: other@example.test';
  await createSmtpMailer(`smtp://user:secret@${address}`, SENDER).sendMail({ ...MESSAGE, subject });
  expect(received).toMatchObject([
    { recipients: [MESSAGE.to], subject: 'Hello Bcc: other@example.test' },
  ]);
});

test('a refusal by the SMTP server rejects', async () => {
  const { address } = await startSmtpServer();
  const mailer = createSmtpMailer(`smtp://user:wrong@${address}`, SENDER);
  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('Wrong password');
});
