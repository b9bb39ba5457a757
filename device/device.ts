import type { CalendarDate } from '@ptarmigan/domain/dates/calendarDate';
import type { ComponentType } from 'react';

import type { FileStore } from './fileStore';
import type { MapViewProps } from './mapView';

export interface DateInputProps {
  accessibilityLabel: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  /** Where the picker opens while `value` is null. */
  initialDate: CalendarDate;
}

export interface ScreenBrightness {
  /** Both functions are idempotent. */
  maximizeBrightness: () => Promise<void>;
  restoreBrightness: () => Promise<void>;
}

/** The primitives that differ between a phone and a browser. `start` receives one. */
export interface Device {
  files: FileStore;
  brightness: ScreenBrightness;
  /** Fills the frame that the kit's DateField draws around it. */
  DateInput: ComponentType<DateInputProps>;
  MapView: ComponentType<MapViewProps>;
}
