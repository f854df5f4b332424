import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi'
import { z } from 'zod'
import {
  ERROR_STATUSES,
  FIELD_ERROR_CODES,
  type ErrorCode,
} from '../../lib/error-codes.js'
import { isFileResponse, type Route } from './route.js'
import { idempotencyHeadersSchema } from './run-route.js'

const errorSchema = z
  .object({
    code: z
      .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
      .meta({ id: 'ErrorCode' }),
    message: z.string(),
    details: z.looseObject({
      fields: z
        .record(
          z.string(),
          z.enum(FIELD_ERROR_CODES).meta({ id: 'FieldErrorCode' }),
        )
        .optional(),
      retryAfterSeconds: z.int().optional(),
    }),
  })
  .meta({ id: 'ApiError' })

const binarySchema = { type: 'string', format: 'binary' } as const

export function buildOpenApiDocument(routes: Route[]): object {
  const generator = new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'session',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routes.map((route) => ({
      type: 'route' as const,
      route: describeRoute(route),
    })),
  ])
  return generator.generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Rafu seller API',
      version: '1',
      description:
        'Amounts are integers in minor units. Timestamps are epoch milliseconds.',
    },
  })
}

function describeRoute(route: Route): RouteConfig {
  const isPublic = route.access === 'public'
  const isBusinessRoute = !isPublic && route.access !== 'user'
  return {
    operationId: route.operationId,
    summary: route.summary,
    description: isBusinessRoute
      ? `Requires the permission \`${route.access}\`.`
      : undefined,
    method: route.method,
    path: route.path.replace(/:(\w+)/g, '{$1}'),
    security: isPublic ? [] : [{ session: [] }],
    request: {
      params: isBusinessRoute
        ? z.object({ businessId: z.uuid(), ...route.params?.shape })
        : route.params,
      query: route.query,
      headers:
        isPublic || route.method === 'get'
          ? undefined
          : idempotencyHeadersSchema,
      body: describeBody(route),
    },
    responses: {
      ...describeSuccess(route),
      default: {
        description: 'Error',
        content: { 'application/json': { schema: errorSchema } },
      },
    },
  }
}

function describeBody({
  upload,
  body,
}: Route): NonNullable<RouteConfig['request']>['body'] {
  if (upload) {
    return {
      required: true,
      content: {
        'multipart/form-data': {
          schema: {
            type: 'object',
            properties: { file: binarySchema },
            required: ['file'],
          },
        },
      },
    }
  }
  return (
    body && {
      required: true,
      content: { 'application/json': { schema: body } },
    }
  )
}

function describeSuccess({ response }: Route): RouteConfig['responses'] {
  if (!response) return { 204: { description: 'Success' } }
  const content = isFileResponse(response)
    ? { [response.contentType]: { schema: binarySchema } }
    : { 'application/json': { schema: response } }
  return { 200: { description: 'Success', content } }
}
