import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { createPersistOptions } from './persist-options'

interface ActiveBusinessState {
  businessId: string | null
  setBusinessId: (businessId: string | null) => void
}

export const useActiveBusinessStore = create<ActiveBusinessState>()(
  persist(
    (set) => ({
      businessId: null,
      setBusinessId: (businessId) => void set({ businessId }),
    }),
    createPersistOptions('active-business'),
  ),
)
