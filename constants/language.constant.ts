/** Each language is named in itself, whichever language the app is in. */
export const LANGUAGE_NAMES = { en: 'English', sw: 'Kiswahili' } as const
