import { createHash } from 'node:crypto'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { fileURLToPath } from 'node:url'

interface Asset {
  extension: string
  content: Buffer
}

const ASSETS_DIRECTORY = fileURLToPath(
  new URL('../../../assets', import.meta.url),
)
const FONT_REFERENCE =
  /url\('(([a-z-]+?)-(?:latin|vietnamese)[a-z0-9-]+\.woff2)'\)/g

const require = createRequire(import.meta.url)
const urlsByName = new Map<string, string>()
const assetsByUrl = new Map<string, Asset>()

function registerAsset(fileName: string, content: Buffer): string {
  const { name, ext: extension } = path.parse(fileName)
  const hash = createHash('sha256').update(content).digest('hex').slice(0, 10)
  const url = `/assets/${name}.${hash}${extension}`
  urlsByName.set(fileName, url)
  assetsByUrl.set(url, { extension, content })
  return url
}

/** A stylesheet refers to a font by its file name in the family's @fontsource package. */
function resolveFontReferences(css: string): string {
  return css.replace(
    FONT_REFERENCE,
    (_match, fileName: string, family: string) => {
      const fontPath = require.resolve(
        `@fontsource/${family}/files/${fileName}`,
      )
      return `url(${registerAsset(fileName, readFileSync(fontPath))})`
    },
  )
}

function listPaths(directory: string): string[] {
  return readdirSync(directory)
    .sort()
    .map((entryName) => path.join(directory, entryName))
}

/** A directory becomes one stylesheet: its files, concatenated in name order. */
function registerStylesheet(sourcePath: string): void {
  const filePaths = statSync(sourcePath).isDirectory()
    ? listPaths(sourcePath)
    : [sourcePath]
  const css = filePaths
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .join('\n')
  registerAsset(
    `${path.parse(sourcePath).name}.css`,
    Buffer.from(resolveFontReferences(css)),
  )
}

function registerAssets(): void {
  listPaths(path.join(ASSETS_DIRECTORY, 'styles')).forEach(registerStylesheet)
  for (const directory of ['scripts', 'images']) {
    for (const filePath of listPaths(path.join(ASSETS_DIRECTORY, directory))) {
      registerAsset(path.basename(filePath), readFileSync(filePath))
    }
  }
}

registerAssets()

/** Returns the content-hashed URL of `fileName`, such as `kit.css` or `forms.js`. */
export function getAssetUrl(fileName: string): string {
  const url = urlsByName.get(fileName)
  if (!url) throw new Error(`Asset ${fileName} is not in ${ASSETS_DIRECTORY}`)
  return url
}

export function findAsset(url: string): Asset | undefined {
  return assetsByUrl.get(url)
}
