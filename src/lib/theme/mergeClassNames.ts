import { clsx, type ClassValue } from "clsx"
import { extendTailwindMerge } from "tailwind-merge"

const mergeTailwindClasses = extendTailwindMerge({
  extend: { theme: { radius: ["control", "surface", "panel"], container: ["content"] } },
})

/** Joins class names. Of two that set the same property, the later one is kept. */
export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames))
}
