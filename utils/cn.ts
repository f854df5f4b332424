import { clsx, type ClassValue } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

const mergeClassNames = extendTailwindMerge({
  extend: { classGroups: { 'font-size': ['text-header'] } },
})

/** Joins class names; of two conflicting Tailwind classes the last one wins. */
export function cn(...classNames: ClassValue[]): string {
  return mergeClassNames(clsx(classNames))
}
