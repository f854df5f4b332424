import { execSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'

function listFiles(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => path.extname(fileName) !== '')
    .map((fileName) => path.join(directory, fileName))
}

function readGeneratedFiles() {
  const filePaths = [
    'server/openapi.json',
    ...listFiles('server/migrations'),
    ...listFiles('api/generated'),
  ]
  return new Map(
    filePaths.map((filePath) => [filePath, readFileSync(filePath, 'utf8')]),
  )
}

const previousFiles = readGeneratedFiles()
execSync('npm run generate', { stdio: ['ignore', 'ignore', 'inherit'] })

const changedPaths = [...readGeneratedFiles()]
  .filter(([filePath, content]) => previousFiles.get(filePath) !== content)
  .map(([filePath]) => filePath)

if (changedPaths.length > 0) {
  console.error(
    `These files were out of date and are now regenerated:\n${changedPaths.join('\n')}`,
  )
  process.exitCode = 1
}
