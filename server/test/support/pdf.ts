import { extractText } from 'unpdf'

/** The text of each page, with single spaces. */
export async function readPdfPages(content: Buffer) {
  const { text } = await extractText(new Uint8Array(content))
  return text.map((page) => page.replace(/\s+/g, ' '))
}
