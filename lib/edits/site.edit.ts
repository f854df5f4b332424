import type { Business, UpdateSiteData } from '@/api/generated'
import type { EditType } from '@/lib/edit-queue/edit-type'

export const updateSiteEdit: EditType<UpdateSiteData, Business> = {
  method: 'PUT',
  url: '/businesses/{businessId}/site',
}
