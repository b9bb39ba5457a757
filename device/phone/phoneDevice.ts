import type { Device } from '../device';
import { createPhoneBrightness } from './brightness';
import { phoneFileStore } from './fileStore';
import { getPhoneMapView } from './mapView';
import { PhoneDateInput } from './PhoneDateInput';

export const phoneDevice: Device = {
  files: phoneFileStore,
  brightness: createPhoneBrightness(),
  DateInput: PhoneDateInput,
  MapView: getPhoneMapView(),
};
