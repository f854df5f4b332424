import { finished } from 'node:stream/promises'
import type { RequestHandler } from 'express'
import multer from 'multer'
import pLimit from 'p-limit'
import { AppError } from './errors.js'

const MAX_IMAGE_BYTES = 15 * 1024 * 1024
/** A photo that the app or the rider page has resized is smaller than this. */
const LARGE_BODY_BYTES = 2 * 1024 * 1024
const MAX_BUFFERED_LARGE_BODY_COUNT = 4

const runLargeRequest = pLimit(MAX_BUFFERED_LARGE_BODY_COUNT)

/**
 * Parses a multipart body with at most one image, in the field `fieldName`.
 * The image stays in memory until the response ends, so a large body, or one of
 * unknown length, is left unread while the limit of such requests is reached.
 */
export function createUploadParser(fieldName: string): RequestHandler {
  const parseMultipart = multer({
    limits: {
      fileSize: MAX_IMAGE_BYTES,
      files: 1,
      fields: 20,
      fieldSize: 10_000,
    },
  }).single(fieldName)

  return (request, response, next) => {
    function parseBody(): void {
      parseMultipart(request, response, (error: unknown) => {
        if (!error || error instanceof multer.MulterError) return next(error)
        // The multipart parser reports a broken body as a plain Error.
        next(
          new AppError(
            'malformed_request',
            'The multipart body could not be parsed',
          ),
        )
      })
    }

    if (Number(request.get('Content-Length')) < LARGE_BODY_BYTES)
      return parseBody()
    // `finished` rejects when the client disconnects, which also ends the request.
    const responseEnd = finished(response).catch(() => undefined)
    void runLargeRequest(() => {
      parseBody()
      return responseEnd
    })
  }
}
