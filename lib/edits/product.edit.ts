import type {
  ApplyProductActionData,
  ArchiveProductData,
  CreateProductData,
  Product,
  UpdateProductData,
} from '@/api/generated'
import type { EditType } from '@/lib/edit-queue/edit-type'

export const createProductEdit: EditType<CreateProductData, Product> = {
  method: 'POST',
  url: '/businesses/{businessId}/products',
}

export const updateProductEdit: EditType<UpdateProductData, Product> = {
  method: 'PATCH',
  url: '/businesses/{businessId}/products/{productId}',
}

export const archiveProductEdit: EditType<ArchiveProductData> = {
  method: 'DELETE',
  url: '/businesses/{businessId}/products/{productId}',
}

export const productActionEdit: EditType<ApplyProductActionData> = {
  method: 'POST',
  url: '/businesses/{businessId}/product-actions',
}
