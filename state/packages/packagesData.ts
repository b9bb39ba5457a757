import type { Download } from '@ptarmigan/domain/downloads/download';
import type { Versions } from '@ptarmigan/domain/downloads/outdated';
import type { DocumentName, Publication } from '@ptarmigan/domain/downloads/publication';
import type { DocumentValues, HeldDocument } from '@ptarmigan/domain/downloads/rules';
import type { EmergencyOrder, LeafArea } from '@ptarmigan/domain/regulations/regulation';
import type { StoreApi } from 'zustand/vanilla';

import type { Failure } from '@/services/failure';
import { INITIAL_MANIFEST, type Manifest } from '@/services/packages/packageRecords';
import type { PackageServices } from '@/services/packages/tileFiles';

/** The last three are tasks of the scheduler, and each of those starts the next. */
export type StepName = 'load' | 'save' | 'rules' | 'documents' | 'downloads';

export interface PackagesData {
  /** Until this is true, an empty state does not mean that the phone holds nothing. */
  isLoaded: boolean;
  /** Why the last run of each step failed. */
  failures: Partial<Record<StepName, Failure>>;
  isCheckingRules: boolean;
  versions: Versions | null;
  emergencyOrders: EmergencyOrder[];
  manifest: Manifest;
  publication: Publication | null;
  /** Each is read when a screen first asks for it. */
  documents: { [Name in DocumentName]: HeldDocument<DocumentValues[Name]> };
  /** The exact boundaries in use, by leaf id. */
  boundaries: Record<string, LeafArea>;
  /** `refreshInventory` derives these three from `manifest` and the files on disk. */
  downloads: Download[];
  hasRulesAndDocuments: boolean;
  usedBytes: number;
  /** Rises when the map should read its tiles again. */
  tileRevision: number;
}

/** What the parts of the store share. */
export interface PackagesContext extends PackageServices, StoreApi<PackagesData> {
  loadFromStorage: () => Promise<void>;
  /** Saves `versions` and `manifest` if they have changed. A failure goes to `failures.save`. */
  saveRecords: () => Promise<void>;
  refreshInventory: () => Promise<void>;
  updateManifest: (changes: Partial<Manifest>) => Promise<void>;
  invalidateTiles: () => void;
}

/** A task calls `reportProgress` after each part that it has stored. */
export type TaskContext = PackagesContext & { reportProgress: () => Promise<void> };

export const INITIAL_PACKAGES_DATA: PackagesData = {
  isLoaded: false,
  failures: {},
  isCheckingRules: false,
  versions: null,
  emergencyOrders: [],
  manifest: INITIAL_MANIFEST,
  publication: null,
  documents: {
    outlines: { status: 'loading', value: { areas: [], outlineErrorMeters: 0 } },
    specialAreas: { status: 'loading', value: [] },
    sections: { status: 'loading', value: [] },
    places: { status: 'loading', value: [] },
    textBoxes: { status: 'loading', value: [] },
  },
  boundaries: {},
  downloads: [],
  hasRulesAndDocuments: false,
  usedBytes: 0,
  tileRevision: 0,
};
