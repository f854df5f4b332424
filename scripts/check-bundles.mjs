import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|__tests__|server)\//

const exportDirectory = process.argv[2]
const { fileMetadata } = JSON.parse(
  readFileSync(path.join(exportDirectory, 'metadata.json'), 'utf8'),
)

function formatSize(filePaths) {
  const byteCount = [...new Set(filePaths)]
    .map((filePath) => statSync(path.join(exportDirectory, filePath)).size)
    .reduce((total, size) => total + size, 0)
  return `${(byteCount / 1e6).toFixed(2)} MB`
}

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform]
  const { sources } = JSON.parse(
    readFileSync(path.join(exportDirectory, `${bundle}.map`), 'utf8'),
  )
  const relativeSources = sources.map((source) =>
    source.replace(process.cwd(), ''),
  )

  // Guards against a change of path format, which would make the filter match nothing.
  if (!relativeSources.includes('/root.tsx')) {
    throw new Error(`The ${platform} source map does not list /root.tsx`)
  }
  const developmentSources = relativeSources.filter((source) =>
    DEVELOPMENT_SOURCE.test(source),
  )
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${developmentSources.join(', ')}`,
    )
  }

  console.log(
    `${platform}: bundle ${formatSize([bundle])}, assets ${formatSize(assets.map((asset) => asset.path))}, no development code`,
  )
}
