/** Keys are relative paths that the server generates; none comes from a request unchecked. */
export interface FileStorage {
  /** Resolves once the file is complete and flushed to disk. */
  writeFile(key: string, content: Buffer): Promise<void>
  readFile(key: string): Promise<Buffer>
  /** Removes the file or directory at `key`, if there is one. */
  deleteFiles(key: string): Promise<void>
  getAbsolutePath(key: string): string
}
