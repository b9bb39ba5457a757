import AsyncStorage from '@react-native-async-storage/async-storage';
import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Device } from '@/device/device';

import { createApiClient } from './api/apiClient';
import type { Services } from './services';
import { createRecordStore } from './storage/recordStore';

export function createServices(device: Device, apiUrl: string): Services {
  return {
    apiUrl,
    api: createApiClient(apiUrl),
    records: createRecordStore(AsyncStorage),
    files: device.files,
    generateUuid: () => randomUUID(),
    computeSha256: async (bytes) =>
      hex.encode(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
  };
}
