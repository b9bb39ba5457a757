import {
  walletSnapshotSchema,
  type WalletSnapshot,
} from '@ptarmigan/domain/credentials/credential';

import type { FileStore } from '@/device/fileStore';

import { parseRecord, serializeRecord, type RecordFormat } from './recordStore';

const WALLET_DIRECTORY = 'wallet';
export const WALLET_CACHE_PATH = `${WALLET_DIRECTORY}/response.json`;
// Android deletes AsyncStorage's database if it fails to open, so the wallet is also kept in a file.
const BACKUP_PATH = `${WALLET_DIRECTORY}/backup.json`;
const BACKUP_FORMAT: RecordFormat<WalletSnapshot> = {
  version: 1,
  schema: walletSnapshotSchema,
};

/** Never rejects: the wallet is saved in AsyncStorage whether or not its backup is. */
export function writeWalletBackup(files: FileStore, snapshot: WalletSnapshot): Promise<void> {
  return files.writeFile(BACKUP_PATH, serializeRecord(BACKUP_FORMAT, snapshot)).catch(() => {});
}

export async function readWalletBackup(files: FileStore): Promise<WalletSnapshot | null> {
  const text = await files.readText(BACKUP_PATH).catch(() => null);
  const record = parseRecord(BACKUP_PATH, BACKUP_FORMAT, text);
  return record.status === 'found' ? record.value : null;
}

export function deleteWalletFiles(files: FileStore): Promise<void> {
  return files.deletePath(WALLET_DIRECTORY);
}
