function getElement<Type extends Element>(id: string, type: new () => Type): Type {
  const element = document.getElementById(id);
  if (!(element instanceof type)) throw new Error(`Expected element #${id} to be a ${type.name}.`);
  return element;
}

/** The elements of index.html that the script reads or changes. */
export const elements = {
  issuer: getElement('issuer', HTMLElement),
  introduction: getElement('introduction', HTMLElement),
  progress: getElement('progress', HTMLElement),
  result: getElement('result', HTMLElement),
  verdict: getElement('verdict', HTMLElement),
  verdictIcon: getElement('verdict-icon', SVGUseElement),
  verdictLabel: getElement('verdict-label', HTMLElement),
  verdictExplanation: getElement('verdict-explanation', HTMLElement),
  resultWarning: getElement('result-warning', HTMLElement),
  holder: getElement('holder', HTMLElement),
  holderName: getElement('holder-name', HTMLElement),
  credentialType: getElement('credential-type', HTMLElement),
  validation: getElement('validation', HTMLElement),
  validationLabel: getElement('validation-label', HTMLElement),
  validationExplanation: getElement('validation-explanation', HTMLElement),
  fields: getElement('fields', HTMLElement),
  checkedAt: getElement('checked-at', HTMLElement),
  controls: getElement('controls', HTMLFieldSetElement),
  scanError: getElement('scan-error', HTMLElement),
  scanButton: getElement('scan-button', HTMLButtonElement),
  photoButton: getElement('photo-button', HTMLButtonElement),
  photoInput: getElement('photo-input', HTMLInputElement),
  pasteForm: getElement('paste-form', HTMLFormElement),
  pasteInput: getElement('paste-input', HTMLTextAreaElement),
  pasteError: getElement('paste-error', HTMLElement),
  stop: getElement('stop', HTMLElement),
  stopResults: getElement('stop-results', HTMLElement),
  endStopButton: getElement('end-stop-button', HTMLButtonElement),
  dataStatus: getElement('data-status', HTMLElement),
  listAge: getElement('list-age', HTMLElement),
  offlineStatus: getElement('offline-status', HTMLElement),
  clockWarning: getElement('clock-warning', HTMLElement),
  updateButton: getElement('update-button', HTMLButtonElement),
  cameraDialog: getElement('camera-dialog', HTMLDialogElement),
  cameraVideo: getElement('camera-video', HTMLVideoElement),
  cancelButton: getElement('cancel-button', HTMLButtonElement),
};

/** Hides `element` if `text` is empty. Unchanged text is not written, so it is not announced again. */
export function setText(element: HTMLElement, text: string): void {
  element.hidden = text === '';
  if (element.textContent !== text) element.textContent = text;
}

/** Strings among `children` become text, never markup. */
export function createElement(tagName: string, ...children: (Node | string)[]): HTMLElement {
  const element = document.createElement(tagName);
  element.append(...children);
  return element;
}
