import { parseVariables, storageSchema } from '../environment/variables.js'
import { createBackup, restoreBackup } from './backups.js'

const USAGE = `Usage: npm run backup -- <output_directory>
       npm run restore -- <backup_directory>`

async function runCommand(
  command?: string,
  directory?: string,
): Promise<string> {
  if (!directory || (command !== 'create' && command !== 'restore'))
    throw new Error(USAGE)
  const { storage } = parseVariables(process.env, { storage: storageSchema })
  if (command === 'create') return createBackup(storage, directory, Date.now())
  await restoreBackup(directory, storage)
  return `Restored ${storage.databasePath} and ${storage.filesDirectory}`
}

try {
  console.log(await runCommand(...process.argv.slice(2)))
} catch (error) {
  console.error(error instanceof Error ? error.message : error)
  process.exitCode = 1
}
