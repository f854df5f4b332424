import { create } from 'zustand'
import { persist } from 'zustand/middleware'

import { createPersistOptions } from './persist-options'

/** The product ids of the latest bulk add, by business id. */
export const useBulkAddStore = create<Record<string, string[]>>()(
  persist(() => ({}), {
    ...createPersistOptions<Record<string, string[]>>('bulk-add'),
    // The first screen does not depend on it.
    skipHydration: false,
  }),
)

/** For a product that was deleted, or discarded before it synced. */
export function removeBulkProduct(businessId: string, productId: string): void {
  useBulkAddStore.setState((state) => ({
    [businessId]: (state[businessId] ?? []).filter((id) => id !== productId),
  }))
}
