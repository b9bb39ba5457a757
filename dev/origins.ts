// A web build has its API address compiled in, so Chromium maps this fixed host to a free port.
export const API_ORIGIN = 'http://api.localhost';
export const APP_ORIGIN = 'http://app.localhost';
