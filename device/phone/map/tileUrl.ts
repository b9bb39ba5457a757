import { Directory, Paths } from 'expo-file-system';

import type { MapTileLayer } from '../../mapView';

export function getTileUrlTemplate({ source }: MapTileLayer): string {
  const baseUrl =
    'baseUrl' in source ? source.baseUrl : new Directory(Paths.document, source.directory).uri;
  return `${baseUrl.replace(/\/$/, '')}/{z}/{x}/{y}.png`;
}
