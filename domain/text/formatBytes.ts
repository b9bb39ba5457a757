/** Decimal units, as a phone's storage settings use. Examples: `340 KB`, `7.9 MB`, `120 MB`. */
export function formatBytes(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const isGigabytes = Math.round(byteCount / 1e6) >= 1000;
  const value = byteCount / (isGigabytes ? 1e9 : 1e6);
  return `${value.toFixed(value < 99.95 ? 1 : 0)} ${isGigabytes ? 'GB' : 'MB'}`;
}
