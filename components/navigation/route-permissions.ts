import type { Permission } from '@/api/generated'

/** By first path segment. Every role can open a route that is not listed. */
const ROUTE_PERMISSIONS: Record<string, Permission> = {
  bills: 'manage_bills',
  'business-settings': 'manage_site',
  campaigns: 'manage_marketing',
  customers: 'manage_customers',
  'delivery-areas': 'manage_site',
  discounts: 'manage_marketing',
  'email-marketing': 'manage_marketing',
  export: 'view_sales',
  'id-verification': 'manage_payouts',
  order: 'manage_orders',
  payouts: 'manage_payouts',
  product: 'manage_products',
  'rider-cash': 'view_sales',
  'site-designer': 'manage_site',
  staff: 'manage_staff',
  'tracking-links': 'manage_marketing',
}

/** `path` is a URL path or a route name, such as `/bills/new` or `product/[productId]`. */
export function canOpenRoute(permissions: Permission[], path: string): boolean {
  const requiredPermission =
    ROUTE_PERMISSIONS[path.split('/').find(Boolean) ?? '']
  return !requiredPermission || permissions.includes(requiredPermission)
}
