import '@expo/metro-runtime';

import type { Device } from '@/device/device';
import { start } from '@/start';

import { BrowserDateInput } from './BrowserDateInput';
import { browserFileStore } from './fileStore';
import { loadFonts } from './fonts';
import { browserMapView } from './mapView';

const browserDevice: Device = {
  files: browserFileStore,
  // A web page cannot change the screen's brightness.
  brightness: { maximizeBrightness: async () => {}, restoreBrightness: async () => {} },
  DateInput: BrowserDateInput,
  MapView: browserMapView,
};

void loadFonts().then(() => start(browserDevice));
