import { colord, extend } from 'colord'
import a11yPlugin from 'colord/plugins/a11y'

extend([a11yPlugin])

/** White or black, whichever contrasts more with `background`. One of them always reaches 4.5:1. */
export function getReadableTextColor(background: string): string {
  const color = colord(background)
  return color.contrast('#ffffff') >= color.contrast('#000000')
    ? '#ffffff'
    : '#000000'
}
