import type { VerificationData } from '@ptarmigan/domain/credentials/verificationData';
import { verifyCode, type Verification } from '@ptarmigan/domain/credentials/verifyCode';

import { downloadData, readStoredData, storeData } from './dataSource';

export interface DataState {
  data: VerificationData | null;
  isStored: boolean;
  updateStatus: 'pending' | 'succeeded' | 'failed';
}

export interface Check {
  code: string;
  verification: Verification;
  /**
   * "waiting": the verdict is withheld while the server is asked. "provisional": it comes from the
   * stored list, and the server is still being asked. "offline": the server did not answer.
   */
  stage: 'waiting' | 'provisional' | 'offline' | 'final';
}

export interface VerifierState extends DataState {
  /** Null if no code has been submitted since the last scan began. */
  currentCheck: Check | null;
  /** The checks of this stop, oldest first. */
  checks: Check[];
}

export interface Verifier {
  getState: () => VerifierState;
  updateData: () => Promise<void>;
  checkCode: (code: string) => Promise<void>;
  clearCurrentCheck: () => void;
  clearAllChecks: () => void;
}

/** How long a check waits for the latest revocation list before it uses the stored one. */
const UPDATE_WAIT_MS = 2000;
/** A stop ends this long after its last check, so its results do not mix with the next stop's. */
const STOP_TIMEOUT_MS = 30 * 60_000;

function getCheckKey({ code, verification }: Check): string {
  return verification.fields?.serial ?? code;
}

/** Holds the keys, the revocation list and the checks of one stop. No code is ever stored. */
export async function createVerifier(onChange: (state: VerifierState) => void): Promise<Verifier> {
  const storedData = await readStoredData();
  const state: VerifierState = {
    data: storedData,
    isStored: storedData !== null,
    updateStatus: 'pending',
    currentCheck: null,
    checks: [],
  };
  let pendingUpdate: Promise<void> | null = null;
  let lastCheckTimeMs = 0;

  // The timeout is checked here, because timers do not run while the phone sleeps.
  function getState(): VerifierState {
    if (Date.now() - lastCheckTimeMs > STOP_TIMEOUT_MS) {
      state.currentCheck = null;
      state.checks = [];
    }
    return state;
  }

  function setState(changes: Partial<VerifierState>): void {
    Object.assign(state, changes);
    onChange(getState());
  }

  function verifyWithData(code: string, isDataCurrent: boolean): Verification {
    return verifyCode(code, { data: state.data, isDataCurrent, deviceTime: new Date() });
  }

  async function runUpdate(): Promise<void> {
    // A response is current only for the checks that were submitted before its request.
    const coveredChecks = state.checks;
    setState({ updateStatus: 'pending' });
    const data = await downloadData(state.data);
    if (data !== null) {
      state.isStored = await storeData(data);
      state.data = data;
      for (const check of state.checks) {
        check.verification = verifyWithData(check.code, coveredChecks.includes(check));
      }
    }
    for (const check of coveredChecks) {
      if (check.stage !== 'final') check.stage = data === null ? 'offline' : 'final';
    }
    pendingUpdate = null;
    setState({ updateStatus: data === null ? 'failed' : 'succeeded' });
  }

  function updateData(): Promise<void> {
    return (pendingUpdate ??= runUpdate());
  }

  async function checkCode(code: string): Promise<void> {
    const check: Check = { code, verification: verifyWithData(code, false), stage: 'waiting' };
    const otherChecks = getState().checks.filter(
      (item) => getCheckKey(item) !== getCheckKey(check),
    );
    lastCheckTimeMs = Date.now();
    if (check.verification.verdict === 'malformed') {
      setState({ currentCheck: { ...check, stage: 'final' } });
      return;
    }

    setState({ currentCheck: check, checks: [...otherChecks, check] });
    setTimeout(() => {
      if (check.stage === 'waiting') check.stage = 'provisional';
      onChange(getState());
    }, UPDATE_WAIT_MS);
    await pendingUpdate;
    await updateData();
  }

  return {
    getState,
    updateData,
    checkCode,
    clearCurrentCheck: () => setState({ currentCheck: null }),
    clearAllChecks: () => setState({ currentCheck: null, checks: [] }),
  };
}
