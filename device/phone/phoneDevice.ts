import type { Device } from '../device';
import { createPhoneBrightness } from './brightness';
import { phoneFileStore } from './fileStore';
import { PhoneMapView } from './map/PhoneMapView';
import { PhoneDateInput } from './PhoneDateInput';

export const phoneDevice: Device = {
  files: phoneFileStore,
  brightness: createPhoneBrightness(),
  // Getters, so that these libraries are evaluated when a screen needs them and not at launch.
  get DateInput() {
    return PhoneDateInput;
  },
  get MapView() {
    return PhoneMapView;
  },
};
