import { fileURLToPath } from 'node:url'
import { eq, or } from 'drizzle-orm'
import express, { Router, type ErrorRequestHandler } from 'express'
import { z, ZodError } from 'zod'
import type { Context } from '../../src/context.js'
import {
  businesses,
  PLAN_IDS,
  VERIFICATION_STATUSES,
} from '../../src/db/schema/businesses.js'
import { runDueWork } from '../../src/jobs/run-jobs.js'
import { DAY_MS } from '../../src/lib/dates.js'
import { AppError, requireFound } from '../../src/lib/errors.js'
import { pauseTransfers } from '../../src/modules/payments/transfer-pause.js'
import { PLAN_PERIOD_DAYS } from '../../src/modules/plans/plans.js'
import type { StandIns } from '../stand-ins/index.js'
import { STAND_IN_MODES } from '../stand-ins/mode.js'
import { PROVIDER_NAMES, type ConsoleContext } from './console-context.js'
import { renderConsolePage } from './console-page.js'
import { createErrorPreviewRouter } from './error-preview-router.js'
import { listMessages } from './messages.js'
import {
  CARD_PAYMENTS,
  CARD_REFUNDS,
  MPESA_PROMPTS,
  MPESA_TRANSFERS,
  type RecordCollection,
} from './payment-actions.js'

export const CARD_FORM_PATH = '/card-form'

const SCRIPT_PATH = fileURLToPath(new URL('console-script.js', import.meta.url))

const clockSchema = z.object({
  advanceMs: z.coerce
    .number()
    .int()
    .min(0)
    .max(3650 * DAY_MS),
})
const providerModeSchema = z.object({
  name: z.enum(PROVIDER_NAMES),
  mode: z.enum(STAND_IN_MODES),
})
const answerModeSchema = z.object({ mode: z.enum(['automatic', 'manual']) })
const businessChangesSchema = z
  .object({
    plan: z.enum(PLAN_IDS).optional(),
    verified: z.enum(VERIFICATION_STATUSES).optional(),
  })
  .refine(
    ({ plan, verified }) => plan ?? verified,
    'plan or verified is required',
  )

/** Mounted at /dev. Every POST takes JSON or a form, and answers JSON. */
export function createConsoleRouter(consoleContext: ConsoleContext): Router {
  const { context, standIns } = consoleContext
  const router = Router()
  router.use(CARD_FORM_PATH, standIns.card.formRouter)
  router.use(express.json(), express.urlencoded())

  router.get('/', (_request, response) =>
    response.send(renderConsolePage(consoleContext)),
  )
  router.get('/console-script.js', (_request, response) =>
    response.sendFile(SCRIPT_PATH, { dotfiles: 'allow' }),
  )
  router.get('/messages', (_request, response) =>
    response.json(listMessages(consoleContext)),
  )
  router.get('/emails/:sequence', (request, response) => {
    const email = standIns.email.messages.find(
      ({ sequence }) => sequence === Number(request.params.sequence),
    )
    response.send(
      requireFound(email?.html, `HTML email ${request.params.sequence}`),
    )
  })

  router.use('/error-pages', createErrorPreviewRouter(context))

  addCollectionRoutes(router, standIns, MPESA_PROMPTS)
  addCollectionRoutes(router, standIns, MPESA_TRANSFERS)
  addCollectionRoutes(router, standIns, CARD_PAYMENTS)
  addCollectionRoutes(router, standIns, CARD_REFUNDS)

  router.post('/jobs', async (_request, response) => {
    await runDueWork(context)
    response.json({ now: context.clock.now() })
  })
  router.post('/clock', async (request, response) => {
    consoleContext.advanceClock(clockSchema.parse(request.body).advanceMs)
    await runDueWork(context)
    response.json({ now: context.clock.now() })
  })
  router.post('/transfer-pause', (_request, response) => {
    pauseTransfers(context, context.clock.now())
    response.json({})
  })
  router.post('/providers/:name', (request, response) => {
    const { name, mode } = providerModeSchema.parse({
      ...request.body,
      ...request.params,
    })
    standIns[name].setMode(mode)
    response.json({ mode })
  })
  router.post('/answers', async (request, response) => {
    const { mode } = answerModeSchema.parse(request.body)
    standIns.automaticAnswers.isEnabled = mode === 'automatic'
    if (mode === 'automatic') await standIns.mpesa.sendStatusResults()
    response.json({ mode })
  })
  router.post('/businesses/:slugOrId', (request, response) => {
    response.json(
      updateBusiness(
        context,
        request.params.slugOrId,
        businessChangesSchema.parse(request.body),
      ),
    )
  })

  router.use(handleError)
  return router
}

function addCollectionRoutes<Item extends object>(
  router: Router,
  standIns: StandIns,
  collection: RecordCollection<Item>,
): void {
  router.get(collection.path, (_request, response) =>
    response.json(collection.listItems(standIns)),
  )
  for (const [name, action] of Object.entries(collection.actions)) {
    router.post<{ id: string }>(
      `${collection.path}/:id/${name}`,
      async (request, response) => {
        const { id } = request.params
        const item = requireFound(
          collection
            .listItems(standIns)
            .findLast(
              (candidate) =>
                id === 'latest' || collection.getId(candidate) === id,
            ),
          `${collection.path}/${id}`,
        )
        await action.run(standIns, item)
        response.json(item)
      },
    )
  }
}

/** Writes the columns directly, skipping the payment or review that normally precedes the change. */
function updateBusiness(
  context: Context,
  slugOrId: string,
  { plan, verified }: z.infer<typeof businessChangesSchema>,
): object {
  const planExpiresAt =
    plan === 'free'
      ? null
      : plan && context.clock.now() + PLAN_PERIOD_DAYS * DAY_MS
  const business = requireFound(
    context.db
      .update(businesses)
      .set({ plan, planExpiresAt, verified })
      .where(or(eq(businesses.slug, slugOrId), eq(businesses.id, slugOrId)))
      .returning()
      .get(),
    `Business ${slugOrId}`,
  )
  context.events.emit('business:updated', { businessId: business.id })
  context.events.emit('access:changed', { businessId: business.id })
  return business
}

const handleError: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  next,
) => {
  if (response.headersSent) next(error)
  else if (error instanceof ZodError)
    response.status(400).json({ message: z.prettifyError(error) })
  else
    response
      .status(error instanceof AppError ? error.status : 500)
      .json({ message: error.message })
}
