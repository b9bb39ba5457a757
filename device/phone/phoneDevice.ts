import type { Device } from '../device';
import { createPhoneBrightness } from './brightness';
import { phoneFileStore } from './fileStore';
import { getPhoneMapView } from './mapView';
import { PhoneDateInput } from './PhoneDateInput';

export const phoneDevice: Device = {
  files: phoneFileStore,
  brightness: createPhoneBrightness(),
  DateInput: PhoneDateInput,
  // A getter, so that react-native-maps is evaluated when a screen needs it and not at launch.
  get MapView() {
    return getPhoneMapView();
  },
};
