import type { FileStore } from '../fileStore';

// UNIMPLEMENTED
export const phoneFileStore = {} as FileStore;
