import '@expo/metro-runtime';

import { start } from '@/start';

import { BrowserDateInput } from './BrowserDateInput';
import { browserFileStore } from './fileStore';
import { loadFonts } from './fonts';
import { BrowserMapView } from './map/BrowserMapView';

void loadFonts();
start({
  files: browserFileStore,
  // A web page cannot change the screen's brightness.
  brightness: { maximizeBrightness: async () => {}, restoreBrightness: async () => {} },
  DateInput: BrowserDateInput,
  MapView: BrowserMapView,
});
