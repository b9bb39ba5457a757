import {
  credentialsResponseSchema,
  type CredentialsResponse,
} from '@ptarmigan/domain/credentials/credential';

import type { FileStore } from '@/device/fileStore';

import { parseRecord, serializeRecord, type RecordFormat } from './recordStore';

// Android deletes AsyncStorage's database if it fails to open, so the wallet is also kept in a file.
const BACKUP_PATH = 'wallet/backup.json';
const BACKUP_FORMAT: RecordFormat<CredentialsResponse> = {
  version: 1,
  schema: credentialsResponseSchema,
};

/** Never rejects: the wallet is saved in AsyncStorage whether or not its backup is. */
export function writeWalletBackup(files: FileStore, response: CredentialsResponse): Promise<void> {
  return files.writeFile(BACKUP_PATH, serializeRecord(BACKUP_FORMAT, response)).catch(() => {});
}

export async function readWalletBackup(files: FileStore): Promise<CredentialsResponse | null> {
  const text = await files.readText(BACKUP_PATH).catch(() => null);
  const record = parseRecord(BACKUP_PATH, BACKUP_FORMAT, text);
  return record.status === 'found' ? record.value : null;
}

export function deleteWalletBackup(files: FileStore): Promise<void> {
  return files.deletePath(BACKUP_PATH);
}
