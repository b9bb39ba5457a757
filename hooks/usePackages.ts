import { useStore } from 'zustand';

import type { PackagesState } from '@/state/packagesStore';

import { useApp } from './useApp';

export function usePackages<Selection>(selector: (state: PackagesState) => Selection): Selection {
  return useStore(useApp().stores.packages, selector);
}
