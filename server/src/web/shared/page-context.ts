import { createContext } from 'preact'
import { useContext } from 'preact/hooks'
import type { Config } from '../../config.js'
import type { Language } from '../../lib/languages.js'

export interface PageContextValue {
  config: Config
  language: Language
  /** The path and query that load this page again. Null for the response to a POST. */
  url: string | null
  /** The site designer shows the page, so nothing in it can be pressed. */
  isPreview?: boolean
}

export const PageContext = createContext<PageContextValue | null>(null)

export function usePage(): PageContextValue {
  const page = useContext(PageContext)
  if (!page) throw new Error('usePage was called outside renderPage')
  return page
}
