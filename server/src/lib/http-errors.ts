import { MulterError } from 'multer'
import { ProviderError } from '../providers/provider-error.js'
import { AppError } from './errors.js'

/** Maps anything that a handler or a body parser throws to an AppError. */
export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error
  if (error instanceof ProviderError) {
    return new AppError(
      'provider_unavailable',
      'A provider did not accept the request',
    )
  }
  if (error instanceof MulterError) {
    const code =
      error.code === 'LIMIT_FILE_SIZE' ? 'image_too_large' : 'malformed_request'
    return new AppError(code, error.message)
  }
  // Express and its body parsers put a 4xx `status` on the errors that a client causes.
  if (
    error instanceof Error &&
    'status' in error &&
    Number(error.status) < 500
  ) {
    if (error.status === 413)
      return new AppError('payload_too_large', 'The request body is too large')
    if (error.status === 404)
      return new AppError('not_found', 'The file does not exist')
    return new AppError('malformed_request', 'The request could not be parsed')
  }
  return new AppError('internal_error', 'Internal server error')
}
