import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { settingsStorage } from '@/storage/settings-storage';

import type { FolderOrder } from './model/folder-order';

interface FolderOrderState {
  order: FolderOrder;
  setOrder: (order: FolderOrder) => void;
}

export const useFolderOrderStore = create<FolderOrderState>()(
  persist((set) => ({ order: 'recent', setOrder: (order) => set({ order }) }), {
    name: 'folder-order',
    storage: createJSONStorage(() => settingsStorage),
  }),
);
