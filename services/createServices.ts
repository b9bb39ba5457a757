import AsyncStorage from '@react-native-async-storage/async-storage';
import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Device } from '@/device/device';

import { createApiClient } from './api/apiClient';
import type { Services } from './services';
import { createRecordStore } from './storage/recordStore';

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return hex.encode(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}

export function createServices({ files }: Device, apiUrl: string): Services {
  return {
    apiUrl,
    api: createApiClient({ apiUrl, files, computeSha256 }),
    records: createRecordStore(AsyncStorage),
    files,
    generateUuid: () => randomUUID(),
    computeSha256,
  };
}
