import type { EditMethod, QueuedEdit } from '@/stores/edit-queue.store'

import type { LocalPhoto } from '../photo-picker'

/** The shape of a generated `…Data` type, such as `UpdateProductData`. */
export interface OperationData {
  url: string
  path: { businessId: string }
  body?: unknown
}

/** An API operation that can wait in the edit queue. */
export interface EditType<Data extends OperationData, Result = unknown> {
  method: EditMethod
  url: Data['url']
  /** Never set. It carries the types to the hooks. */
  types?: { data: Data; result: Result }
}

export interface EditInput<Data extends OperationData> extends Pick<
  Data,
  'path' | 'body'
> {
  /** The product, area, discount or business that the edit changes. */
  resourceId: string
  /** Names the edit on the pending edits screen. */
  title: string
  /** Photos that the body refers to by id and the server does not have yet. */
  photos?: LocalPhoto[]
  /** The route of the form that can correct the edit. It receives `?editId=`. */
  fixPath?: string
  /** The rejected edit that this one corrects. */
  replacesEditId?: string
  /** Resolves as soon as the edit is stored, as for a bulk add. */
  isBackground?: boolean
}

export type EditOutcome<Result> =
  { status: 'synced'; data: Result } | { status: 'queued' }

type TypedEdit<Data extends OperationData> = QueuedEdit &
  Pick<Data, 'path' | 'body'>

export function isEditOfType<Data extends OperationData>(
  edit: QueuedEdit,
  editType: EditType<Data>,
): edit is TypedEdit<Data> {
  return edit.method === editType.method && edit.url === editType.url
}
