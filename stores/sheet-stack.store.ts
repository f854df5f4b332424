import { create } from 'zustand'

/** The ids of the open sheets, bottom to top. */
export const useSheetStackStore = create<{ sheetIds: string[] }>(() => ({
  sheetIds: [],
}))

/** Returns the function that removes the sheet again. */
export function pushSheet(sheetId: string): () => void {
  useSheetStackStore.setState(({ sheetIds }) => ({
    sheetIds: [...sheetIds, sheetId],
  }))
  return () =>
    useSheetStackStore.setState(({ sheetIds }) => ({
      sheetIds: sheetIds.filter((id) => id !== sheetId),
    }))
}
