import { create } from 'zustand'

export type ToastKind = 'success' | 'error' | 'info'

interface Toast {
  id: number
  message: string
  kind: ToastKind
}

interface ToastState {
  toast: Toast | null
  setToast: (message: string, kind: ToastKind) => void
  clearToast: () => void
}

export const useToastStore = create<ToastState>()((set) => ({
  toast: null,
  setToast: (message, kind) =>
    set((state) => ({
      toast: { id: (state.toast?.id ?? 0) + 1, message, kind },
    })),
  clearToast: () => set({ toast: null }),
}))
