import AsyncStorage from '@react-native-async-storage/async-storage';
import { hex } from '@scure/base';
import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Device } from '@/device/device';

import { createServices, type Services } from './services';

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return hex.encode(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)));
}

export function createNativeServices({ files }: Device, apiUrl: string): Services {
  return createServices({
    apiUrl,
    storage: AsyncStorage,
    files,
    generateUuid: () => randomUUID(),
    computeSha256,
  });
}
