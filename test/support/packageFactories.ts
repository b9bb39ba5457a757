import type { PackageVersion } from '@ptarmigan/domain/packages/packageFile';

export function createPackageVersion(overrides: Partial<PackageVersion> = {}): PackageVersion {
  return {
    id: '3',
    name: 'Interior',
    format: 2,
    version: 1,
    publishedAt: '2026-07-01T08:00:00.000Z',
    sizeBytes: 2e5,
    sha256: 'a'.repeat(64),
    ...overrides,
  };
}
