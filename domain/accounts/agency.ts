import * as v from 'valibot';

export const agencySchema = v.object({
  name: v.string(),
  /** Free text with a phone number, an e-mail address or a web address. */
  contact: v.string(),
});
export type Agency = v.InferOutput<typeof agencySchema>;

export interface ContactLink {
  kind: 'phone' | 'email' | 'web';
  url: string;
}

const PHONE_PATTERN =
  /(?:^|[\s,;:])(?:\+?1[ .-]?)?\(?(\d{3})\)?[ .-]?(\d{3})[ .-]?(\d{4})(?![\w@])/;
const EMAIL_PATTERN = /[\w.'+-]+@[\w-]+(?:\.[\w-]+)+/;
const WEB_PATTERN = /https?:\/\/[^\s,;]*[\w/]/i;

/** The first North American phone number, e-mail address and web address in `contact`. */
export function listContactLinks(contact: string): ContactLink[] {
  const phoneNumber = PHONE_PATTERN.exec(contact)?.slice(1).join('');
  const email = EMAIL_PATTERN.exec(contact)?.[0];
  const webAddress = WEB_PATTERN.exec(contact)?.[0];
  const links: ContactLink[] = [];
  if (phoneNumber) links.push({ kind: 'phone', url: `tel:+1${phoneNumber}` });
  if (email) links.push({ kind: 'email', url: `mailto:${email}` });
  if (webAddress) links.push({ kind: 'web', url: webAddress });
  return links;
}
