import type { VerificationData } from '@ptarmigan/domain/credentials/verificationData';
import { verifyCode, type Verification } from '@ptarmigan/domain/credentials/verifyCode';

import { downloadData, readStoredData, storeData } from './dataSource';

export interface DataState {
  data: VerificationData | null;
  isStored: boolean;
  updateStatus: 'pending' | 'succeeded' | 'failed';
}

export interface VerifierState extends DataState {
  /** Null if no code has been submitted. */
  verification: Verification | 'pending' | null;
}

export interface Verifier {
  getState: () => VerifierState;
  updateData: () => Promise<void>;
  checkCode: (code: string) => Promise<void>;
  clearCheck: () => void;
}

interface Check {
  code: string;
  isPending: boolean;
  /** The verdict from data that arrived after the code was submitted. */
  onlineVerification: Verification | null;
}

/** How long a check waits for the latest revocation list before it uses the stored one. */
const UPDATE_WAIT_MS = 2000;

/** Holds the keys, the revocation list and the code being checked. The code is never stored. */
export async function createVerifier(onChange: (state: VerifierState) => void): Promise<Verifier> {
  const storedData = await readStoredData();
  const state: DataState = {
    data: storedData,
    isStored: storedData !== null,
    updateStatus: 'pending',
  };
  let check: Check | null = null;
  let pendingUpdate: Promise<void> | null = null;

  function verifyWithData(code: string, isDataCurrent: boolean): Verification {
    return verifyCode(code, { data: state.data, isDataCurrent, deviceTime: new Date() });
  }

  function getVerification(): VerifierState['verification'] {
    if (check === null) return null;
    if (check.onlineVerification) return check.onlineVerification;
    return check.isPending ? 'pending' : verifyWithData(check.code, false);
  }

  function getState(): VerifierState {
    return { ...state, verification: getVerification() };
  }

  async function runUpdate(): Promise<void> {
    state.updateStatus = 'pending';
    onChange(getState());
    const data = await downloadData();
    if (data !== null) {
      state.isStored = await storeData(data);
      state.data = data;
      if (check) check.onlineVerification = verifyWithData(check.code, true);
    }
    state.updateStatus = data === null ? 'failed' : 'succeeded';
    pendingUpdate = null;
    onChange(getState());
  }

  function updateData(): Promise<void> {
    return (pendingUpdate ??= runUpdate());
  }

  async function checkCode(code: string): Promise<void> {
    const newCheck: Check = { code, isPending: true, onlineVerification: null };
    check = newCheck;
    onChange(getState());
    const timeout = new Promise((resolve) => setTimeout(resolve, UPDATE_WAIT_MS));
    await Promise.race([updateData(), timeout]);
    newCheck.isPending = false;
    onChange(getState());
  }

  function clearCheck(): void {
    check = null;
    onChange(getState());
  }

  return { getState, updateData, checkCode, clearCheck };
}
