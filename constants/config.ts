/** The API's address. Expo inlines EXPO_PUBLIC_ variables when it builds the bundle. */
export function getApiUrl(): string {
  const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof apiUrl !== 'string' || !/^https?:\/\//.test(apiUrl)) {
    throw new Error('Build setting EXPO_PUBLIC_API_URL must be an http:// or https:// URL.');
  }
  return apiUrl.replace(/\/+$/, '');
}
