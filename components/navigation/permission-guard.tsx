import { Redirect } from 'expo-router'
import type { ReactElement } from 'react'

import { useActiveBusiness } from '@/hooks/use-active-business'

import { canOpenRoute } from './route-permissions'

interface PermissionGuardProps {
  routeName: string
  children: ReactElement
}

/** Covers a deep link, and a role that changes while its screen is open. */
export function PermissionGuard({
  routeName,
  children,
}: PermissionGuardProps): ReactElement {
  const { permissions } = useActiveBusiness()
  return canOpenRoute(permissions, routeName) ? children : <Redirect href="/" />
}
