import type { Readable } from 'node:stream'
import type { z } from 'zod'
import type { Context } from '../../context.js'
import type { Business, Role } from '../../db/schema/businesses.js'
import type { User } from '../../db/schema/users.js'
import type { Actor } from '../../lib/actor.js'
import type { Permission } from '../../modules/members/permissions.js'

/** Declares a response that is not JSON. */
export interface FileResponse {
  contentType: string
}

export interface FileContent {
  content: Buffer | Readable
  /** Suggested to the client. */
  fileName?: string
}

type ResponseDefinition = z.ZodType | FileResponse | undefined

type HandlerResult<Response> = Response extends z.ZodType
  ? z.input<Response>
  : Response extends FileResponse
    ? FileContent
    : void

export interface UserScope {
  user: User
  sessionToken: string
}

export interface BusinessScope extends UserScope {
  business: Business
  role: Role
  actor: Actor
}

export interface RouteInput<Params = unknown, Query = unknown, Body = unknown> {
  context: Context
  params: Params
  query: Query
  body: Body
  /** The multipart field `file`. Empty unless the route sets `upload`. */
  file: Buffer
}

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

/**
 * A signed-in mutation's `handle` runs in one transaction with its idempotency
 * key, so it is synchronous. Slow work, and writes that must outlive a refusal,
 * go in `prepare`, which runs first.
 */
interface RouteDefinition<
  Scope,
  Verb,
  Params,
  Query,
  Body,
  Response,
  Prepared,
> {
  operationId: string
  summary: string
  method: Verb
  /** In Express syntax: `/products/:productId`. */
  path: string
  params?: z.ZodObject & z.ZodType<Params>
  query?: z.ZodObject & z.ZodType<Query>
  body?: z.ZodType<Body>
  upload?: true
  /** Omitted for 204. Fields outside the schema are stripped. */
  response?: Response
  prepare?: (
    input: Scope & RouteInput<Params, Query, Body>,
  ) => Prepared | Promise<Prepared>
  handle: (
    input: Scope & RouteInput<Params, Query, Body> & { prepared: Prepared },
  ) => Verb extends 'get'
    ? HandlerResult<Response> | Promise<HandlerResult<Response>>
    : HandlerResult<Response>
}

export type Route = Omit<
  RouteDefinition<
    object,
    Method,
    unknown,
    unknown,
    unknown,
    ResponseDefinition,
    unknown
  >,
  'handle'
> & {
  /** `public`, any signed-in `user`, or a member of the business with that permission. */
  access: 'public' | 'user' | Permission
  handle: (input: RouteInput & { prepared: unknown }) => unknown
}

type DefineRoute<Scope, Extra = object> = <
  Verb extends Method,
  Params,
  Query,
  Body,
  Response extends ResponseDefinition = undefined,
  Prepared = undefined,
>(
  definition: RouteDefinition<
    Scope,
    Verb,
    Params,
    Query,
    Body,
    Response,
    Prepared
  > &
    Extra,
) => Route

// The router supplies the scope and the parsed input that each definition's types promise.
function toRoute(definition: object, overrides: Partial<Route>): Route {
  return { ...definition, ...overrides } as Route
}

export const definePublicRoute: DefineRoute<object> = (definition) =>
  toRoute(definition, { access: 'public' })

export const defineUserRoute: DefineRoute<UserScope> = (definition) =>
  toRoute(definition, { access: 'user' })

/** `path` is relative to `/businesses/:businessId`. */
export const defineBusinessRoute: DefineRoute<
  BusinessScope,
  { permission: Permission }
> = (definition) =>
  toRoute(definition, {
    access: definition.permission,
    path: `/businesses/:businessId${definition.path}`,
  })

export function isFileResponse(
  response: ResponseDefinition,
): response is FileResponse {
  return response !== undefined && 'contentType' in response
}
