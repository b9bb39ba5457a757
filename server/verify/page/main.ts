import { scanCamera } from './camera';
import { elements, setText } from './elements';
import { preloadQrReader, scanPhoto } from './qrReader';
import { renderPage } from './render';
import { ScanError } from './scanError';
import { PAGE_URL, SERVICE_WORKER_URL } from './urls';
import { createVerifier, type Verifier } from './verifier';

const RENDER_INTERVAL_MS = 30_000;

function bindCodeInputs(verifier: Verifier): void {
  let scanController = new AbortController();

  /** Clears the previous result first, so that it is never taken for the next holder's. */
  async function runCheck(
    readCode: (signal: AbortSignal) => Promise<string | null>,
  ): Promise<void> {
    scanController.abort();
    scanController = new AbortController();
    const { signal } = scanController;
    verifier.clearCurrentCheck();
    setText(elements.scanError, '');
    setText(elements.pasteError, '');

    const code = await readCode(signal).catch((error: unknown) => {
      const message = error instanceof ScanError ? error.message : 'Scanning failed. Try again.';
      if (!signal.aborted) setText(elements.scanError, message);
      return null;
    });
    if (signal.aborted) return;
    elements.cameraDialog.close();
    window.scrollTo(0, 0);
    if (code !== null) await verifier.checkCode(code);
  }

  elements.scanButton.addEventListener('click', () => {
    elements.cameraDialog.showModal();
    void runCheck((signal) => scanCamera(elements.cameraVideo, signal));
  });
  elements.cancelButton.addEventListener('click', () => elements.cameraDialog.close());
  elements.cameraDialog.addEventListener('close', () => scanController.abort());
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) elements.cameraDialog.close();
  });

  elements.photoButton.addEventListener('click', () => elements.photoInput.click());
  elements.photoInput.addEventListener('change', () => {
    const file = elements.photoInput.files?.[0];
    // Without the reset, picking the same file again fires no change event.
    elements.photoInput.value = '';
    if (file) void runCheck(() => scanPhoto(file));
  });

  elements.pasteInput.addEventListener('focus', () => elements.pasteInput.select());
  elements.pasteForm.addEventListener('submit', (event) => {
    event.preventDefault();
    const code = elements.pasteInput.value;
    if (code.trim() === '')
      setText(elements.pasteError, 'Paste the code first. It starts with PT1:');
    else void runCheck(() => Promise.resolve(code));
  });
}

async function installServiceWorker(): Promise<void> {
  try {
    await navigator.serviceWorker.register(SERVICE_WORKER_URL, { scope: PAGE_URL });
    await navigator.storage.persist();
  } catch {
    // The page still works online, and its status line says that it is not saved.
  }
}

function bindUpdateTriggers(verifier: Verifier): void {
  const renderState = (): void => renderPage(verifier.getState());
  const updatePage = (): void => {
    void verifier.updateData();
    void installServiceWorker();
  };

  elements.updateButton.addEventListener('click', updatePage);
  window.addEventListener('online', updatePage);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) updatePage();
  });
  if ('serviceWorker' in navigator) {
    navigator.serviceWorker.addEventListener('controllerchange', renderState);
  }
  setInterval(renderState, RENDER_INTERVAL_MS);
  updatePage();
}

// Loads the stored decoder before a service worker update can replace it with another version.
if ('serviceWorker' in navigator && navigator.serviceWorker.controller) preloadQrReader();

void createVerifier(renderPage).then((verifier) => {
  bindCodeInputs(verifier);
  bindUpdateTriggers(verifier);
  elements.endStopButton.addEventListener('click', () => {
    verifier.clearAllChecks();
    elements.pasteInput.value = '';
    window.scrollTo(0, 0);
  });
  elements.controls.disabled = false;
});
