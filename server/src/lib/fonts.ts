import { createRequire } from 'node:module'
import { openSync, type Font } from 'fontkit'

const require = createRequire(import.meta.url)

const FONT_WEIGHTS = {
  regular: '400Regular',
  medium: '500Medium',
  bold: '700Bold',
} as const

export type FontWeight = keyof typeof FONT_WEIGHTS

interface FontPackage {
  name: string
  filePrefix: string
  /** Serves every weight, for a family whose files take 6 to 10 MiB each in memory. */
  onlyWeight?: FontWeight
}

const FONT_PACKAGES = {
  brand: { name: 'be-vietnam-pro', filePrefix: 'BeVietnamPro' },
  latin: { name: 'noto-sans', filePrefix: 'NotoSans' },
  // The Latin file, as a family of its own because fontkit shapes a run by its first script.
  devanagari: { name: 'noto-sans', filePrefix: 'NotoSans' },
  ethiopic: { name: 'noto-sans-ethiopic', filePrefix: 'NotoSansEthiopic' },
  arabic: { name: 'noto-sans-arabic', filePrefix: 'NotoSansArabic' },
  hebrew: { name: 'noto-sans-hebrew', filePrefix: 'NotoSansHebrew' },
  bengali: { name: 'noto-sans-bengali', filePrefix: 'NotoSansBengali' },
  gujarati: { name: 'noto-sans-gujarati', filePrefix: 'NotoSansGujarati' },
  gurmukhi: { name: 'noto-sans-gurmukhi', filePrefix: 'NotoSansGurmukhi' },
  kannada: { name: 'noto-sans-kannada', filePrefix: 'NotoSansKannada' },
  malayalam: { name: 'noto-sans-malayalam', filePrefix: 'NotoSansMalayalam' },
  sinhala: { name: 'noto-sans-sinhala', filePrefix: 'NotoSansSinhala' },
  tamil: { name: 'noto-sans-tamil', filePrefix: 'NotoSansTamil' },
  telugu: { name: 'noto-sans-telugu', filePrefix: 'NotoSansTelugu' },
  thai: { name: 'noto-sans-thai', filePrefix: 'NotoSansThai' },
  han: { name: 'noto-sans-sc', filePrefix: 'NotoSansSC', onlyWeight: 'medium' },
  hangul: {
    name: 'noto-sans-kr',
    filePrefix: 'NotoSansKR',
    onlyWeight: 'medium',
  },
} satisfies Record<string, FontPackage>

export type FontFamily = keyof typeof FONT_PACKAGES

const fontsByFile = new Map<string, Font>()

/** Reads a font at its first use and keeps it, because parsing its tables costs more than drawing a document. */
export function loadFont(family: FontFamily, weight: FontWeight): Font {
  const { name, filePrefix, onlyWeight }: FontPackage = FONT_PACKAGES[family]
  const weightName = FONT_WEIGHTS[onlyWeight ?? weight]
  const file = `@expo-google-fonts/${name}/${weightName}/${filePrefix}_${weightName}.ttf`
  const font =
    fontsByFile.get(file) ?? (openSync(require.resolve(file)) as Font)
  fontsByFile.set(file, font)
  return font
}
