import type { Mailer, MailMessage } from '@ptarmigan/server/mail/mailer';
import type { FastifyInstance } from 'fastify';

import { sendPage } from './renderPage';

export interface Inbox extends Mailer {
  /** Newest first. */
  messages: MailMessage[];
}

const PAGE = `
{{#messages}}<article><h2>{{subject}}</h2><p>To {{to}}</p><pre>{{text}}</pre></article>{{/messages}}
{{^messages}}<p>No mail yet. Codes for new accounts and password resets arrive here.</p>{{/messages}}`;

/** A mailer that keeps its messages in memory and lists them at `/inbox`. */
export function registerInbox(toolsServer: FastifyInstance): Inbox {
  const messages: MailMessage[] = [];
  toolsServer.get('/inbox', (_request, reply) => sendPage(reply, 'Inbox', PAGE, { messages }));
  return {
    messages,
    sendMail: async (message) => {
      messages.unshift(message);
    },
  };
}
