import { expect, test } from 'vitest';

import { listContactLinks } from './agency';

test.each([
  ['Licensing <licences@example.test>', ['mailto:licences@example.test']],
  ['(907) 555-0142, help@example.test.', ['tel:+19075550142', 'mailto:help@example.test']],
  ['Call 1-800-555-0199 on weekdays', ['tel:+18005550199']],
  ['See https://example.test/help/9075550142.', ['https://example.test/help/9075550142']],
  ['PO Box 115525, Juneau, AK 99811-5525', []],
])('%s has the links %j', (contact, expectedUrls) => {
  expect(listContactLinks(contact).map(({ url }) => url)).toEqual(expectedUrls);
});
