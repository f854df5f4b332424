import { Router } from 'express'
import type { Context } from '../../context.js'

export function createCheckoutRouter(_context: Context): Router {
  return Router()
}
