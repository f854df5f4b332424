import { createRequire } from 'node:module'
import { openSync, type Font } from 'fontkit'

const require = createRequire(import.meta.url)

const FONT_WEIGHTS = {
  regular: '400Regular',
  medium: '500Medium',
  bold: '700Bold',
} as const

export type FontWeight = keyof typeof FONT_WEIGHTS

export type FontFamily =
  'brand' | 'latin' | 'ethiopic' | 'arabic' | 'han' | 'hangul'

interface FontPackage {
  name: string
  filePrefix: string
  /** Serves every weight, for a family whose files take 6 to 10 MiB each in memory. */
  onlyWeight?: FontWeight
}

const FONT_PACKAGES: Record<FontFamily, FontPackage> = {
  brand: { name: 'be-vietnam-pro', filePrefix: 'BeVietnamPro' },
  latin: { name: 'noto-sans', filePrefix: 'NotoSans' },
  ethiopic: { name: 'noto-sans-ethiopic', filePrefix: 'NotoSansEthiopic' },
  arabic: { name: 'noto-sans-arabic', filePrefix: 'NotoSansArabic' },
  han: { name: 'noto-sans-sc', filePrefix: 'NotoSansSC', onlyWeight: 'medium' },
  hangul: {
    name: 'noto-sans-kr',
    filePrefix: 'NotoSansKR',
    onlyWeight: 'medium',
  },
}

const fontsByFile = new Map<string, Font>()

/** Reads a font at its first use and keeps it, because parsing its tables costs more than drawing a document. */
export function loadFont(family: FontFamily, weight: FontWeight): Font {
  const { name, filePrefix, onlyWeight } = FONT_PACKAGES[family]
  const weightName = FONT_WEIGHTS[onlyWeight ?? weight]
  const file = `@expo-google-fonts/${name}/${weightName}/${filePrefix}_${weightName}.ttf`
  const font =
    fontsByFile.get(file) ?? (openSync(require.resolve(file)) as Font)
  fontsByFile.set(file, font)
  return font
}
