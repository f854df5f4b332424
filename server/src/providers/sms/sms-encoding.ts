import { ProviderError } from '../provider-error.js'

export interface EncodedSms {
  text: string
  encoding: 'gsm7' | 'ucs2'
}

/** Kannel's `max-messages` must be at least this, because it drops further segments silently. */
const MAX_SEGMENT_COUNT = 10
/** A concatenated segment holds 153 septets, or 152 when an escape sequence would straddle its end. */
const GSM_SEGMENT_LENGTH = 152
const UCS2_SEGMENT_LENGTH = 67

/** The GSM 03.38 default alphabet and its extension table. */
const GSM_TEXT_PATTERN =
  /^[\n\r -_a-~£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà€]*$/
/** Each of these takes two septets. */
const GSM_EXTENSION_PATTERN = /[\^{}\\[\]~|€]/g

const REPLACEMENTS: [RegExp, string][] = [
  [/[‘’‚‛′ʼ`´]/g, "'"],
  [/[“”„‟″]/g, '"'],
  [/[\u2010-\u2015\u2212]/g, '-'],
  [/…/g, '...'],
  [/[\t\p{Space_Separator}]/gu, ' '],
  // Invisible: soft hyphen, zero-width space, direction marks, word joiner, byte order mark.
  [/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, ''],
  // Emoji variation selector and keycap; the digit under a keycap is kept.
  [/\uFE0F|\u20E3/g, ''],
]

/** A run of emoji with the spaces around it. ©, ® and ™ are pictographic, but belong to names. */
const EMOJI_RUN_PATTERN =
  / ?(?:(?![©®™])[\p{Extended_Pictographic}\p{Regional_Indicator}\p{Emoji_Modifier}](?:\u200D|[\u{E0020}-\u{E007F}])* *)+/gu

/** Uses GSM-7 where the normalized text allows it. Accents are never removed. */
export function encodeSms(originalText: string): EncodedSms {
  const text = normalizeText(originalText)
  const isGsm = GSM_TEXT_PATTERN.test(text)
  const segmentCount = isGsm
    ? Math.ceil(
        (text.length + (text.match(GSM_EXTENSION_PATTERN)?.length ?? 0)) /
          GSM_SEGMENT_LENGTH,
      )
    : Math.ceil(text.length / UCS2_SEGMENT_LENGTH)
  if (segmentCount < 1 || segmentCount > MAX_SEGMENT_COUNT) {
    throw new ProviderError(
      'rejected',
      `text must fit in 1 to ${MAX_SEGMENT_COUNT} SMS segments, but needs ${segmentCount}`,
    )
  }
  return { text, encoding: isGsm ? 'gsm7' : 'ucs2' }
}

function normalizeText(originalText: string): string {
  const text = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    originalText.normalize('NFC'),
  )
  return removeEmoji(text).trim()
}

/** Leaves one space between words, so that a link never joins the word before it. */
function removeEmoji(text: string): string {
  return text.replace(EMOJI_RUN_PATTERN, (emojiRun: string, index: number) => {
    const isAfterOpening = /[\n(]/.test(text.charAt(index - 1))
    const isBeforePunctuation = /[\n.,:;!?')]/.test(
      text.charAt(index + emojiRun.length),
    )
    return isAfterOpening || isBeforePunctuation ? '' : ' '
  })
}
