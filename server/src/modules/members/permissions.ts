import type { Role } from '../../db/schema/businesses.js'
import { AppError } from '../../lib/errors.js'

const ORDERS_PERMISSIONS = [
  'view_business',
  'view_products',
  'manage_orders',
  'manage_bills',
  'manage_customers',
] as const

const MANAGER_PERMISSIONS = [
  ...ORDERS_PERMISSIONS,
  'manage_products',
  'manage_site',
  'manage_marketing',
  'view_sales',
] as const

export const PERMISSIONS = [
  ...MANAGER_PERMISSIONS,
  'manage_payouts',
  'manage_plan',
  'manage_staff',
] as const

export type Permission = (typeof PERMISSIONS)[number]

export const ROLE_PERMISSIONS: Record<Role, readonly Permission[]> = {
  owner: PERMISSIONS,
  manager: MANAGER_PERMISSIONS,
  orders: ORDERS_PERMISSIONS,
}

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLE_PERMISSIONS[role].includes(permission)
}

export function assertPermission(role: Role, permission: Permission): void {
  if (!hasPermission(role, permission)) {
    throw new AppError(
      'forbidden',
      `Role ${role} lacks the permission ${permission}`,
    )
  }
}
