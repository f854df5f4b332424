import type { FileStorage } from '@/lib/device-services'

/** Durable files live in the Cache API, so they survive a reload. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const cache = await caches.open('rafu-durable-files')
  const objectUrls = new Map<string, string>()

  async function loadFile(fileName: string): Promise<void> {
    const response = await cache.match(`/${fileName}`)
    if (response)
      objectUrls.set(fileName, URL.createObjectURL(await response.blob()))
  }

  for (const request of await cache.keys()) {
    await loadFile(new URL(request.url).pathname.slice(1))
  }

  return {
    async saveDurableFile(sourceUri, fileName) {
      await cache.put(`/${fileName}`, new Response(await readBlob(sourceUri)))
      await loadFile(fileName)
    },
    getDurableFileUri: (fileName) => objectUrls.get(fileName) ?? 'blob:missing',
    deleteDurableFile: async (fileName) =>
      void (await cache.delete(`/${fileName}`)),
    writeTemporaryFile: (_fileName, bytes, type) =>
      URL.createObjectURL(new Blob([bytes], { type })),
    // The browser releases object URLs with the page.
    deleteTemporaryFiles: () => undefined,
    listPickedFiles: () => [],
    deletePickedFile: () => undefined,
    createUploadPart: readBlob,
  }
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob()
}
