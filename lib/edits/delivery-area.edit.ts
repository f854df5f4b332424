import type {
  CreateDeliveryAreaData,
  DeleteDeliveryAreaData,
  UpdateDeliveryAreaData,
} from '@/api/generated'
import type { EditType } from '@/lib/edit-queue/edit-type'

export const createAreaEdit: EditType<CreateDeliveryAreaData> = {
  method: 'POST',
  url: '/businesses/{businessId}/delivery-areas',
}

export const updateAreaEdit: EditType<UpdateDeliveryAreaData> = {
  method: 'PATCH',
  url: '/businesses/{businessId}/delivery-areas/{areaId}',
}

export const deleteAreaEdit: EditType<DeleteDeliveryAreaData> = {
  method: 'DELETE',
  url: '/businesses/{businessId}/delivery-areas/{areaId}',
}
