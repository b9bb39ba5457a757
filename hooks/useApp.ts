import { createContext, use } from 'react';

import type { Device } from '@/device/device';
import type { Services } from '@/services/services';
import type { AppStores } from '@/state/createAppStores';

export interface AppContextValue {
  device: Device;
  services: Services;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useApp(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('useApp must be called below the AppContext that start() provides.');
  return value;
}
