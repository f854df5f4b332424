import type { RequestHandler } from 'express'
import multer from 'multer'
import { AppError } from './errors.js'

const MAX_IMAGE_BYTES = 15 * 1024 * 1024

/** Parses a multipart body with at most one image, in the field `fieldName`. */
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
}
