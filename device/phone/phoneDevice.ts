import type { Device } from '../device';
import { createPhoneBrightness } from './brightness';
import { phoneFileStore } from './fileStore';
import { PhoneMapView } from './map/PhoneMapView';
import { PhoneDateInput } from './PhoneDateInput';

export const phoneDevice: Device = {
  files: phoneFileStore,
  brightness: createPhoneBrightness(),
  DateInput: PhoneDateInput,
  // A getter, so that the map library is evaluated when a screen needs it and not at launch.
  get MapView() {
    return PhoneMapView;
  },
};
