import type { FastifyReply } from 'fastify';
import Mustache from 'mustache';

import { colors } from '../constants/theme';

const LAYOUT = `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <link rel="icon" href="data:," />
  <title>{{title}} · Ptarmigan development</title>
  <style>
    :root { color-scheme: dark; }
    body { max-width: 40rem; margin: auto; padding: 1.5rem; font: 1rem/1.5 system-ui;
      color: ${colors.text}; background: ${colors.page}; }
    nav { display: flex; gap: 1.5rem; }
    a { color: ${colors.teal}; }
    article, label { display: block; margin-block: 0.75rem; }
    article { padding: 0.25rem 1rem; border-radius: 8px; background: ${colors.panel}; }
    pre { white-space: pre-wrap; }
    input, button { font: inherit; }
  </style>
  <nav><a href="/inbox">Inbox</a><a href="/payments">Payments</a><a href="/faults">Faults</a></nav>
  <h1>{{title}}</h1>
  {{> content}}
</html>`;

/** Sends the Mustache template `content` inside the layout of the development pages. */
export function sendPage(
  reply: FastifyReply,
  title: string,
  content: string,
  view: object,
): FastifyReply {
  const html = Mustache.render(LAYOUT, { ...view, title }, { content });
  return reply.type('text/html; charset=utf-8').send(html);
}
