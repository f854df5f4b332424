import { createContext, useContext } from 'react'

export const SurfaceContext = createContext<'page' | 'card'>('page')

/** The fill that contrasts with the enclosing page, card or sheet. */
export function useControlFillClass(): string {
  return useContext(SurfaceContext) === 'page' ? 'bg-card' : 'bg-control'
}
