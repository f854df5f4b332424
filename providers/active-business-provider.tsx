import { useQuery } from '@tanstack/react-query'
import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'

import { getApiFailure } from '@/api/api-failure'
import { getBusinessOptions } from '@/api/generated/@tanstack/react-query.gen'
import {
  ActiveBusinessContext,
  ActiveBusinessQueryContext,
} from '@/hooks/use-active-business'
import { useDeviceServices } from '@/hooks/use-device-services'
import { deleteBusinessData } from '@/lib/session'
import { connectSocket } from '@/lib/socket'
import { useActiveBusinessStore } from '@/stores/active-business.store'
import { useSessionStore } from '@/stores/session.store'
import { setUtcOffsets } from '@/utils/dates'

export function ActiveBusinessProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { crashReporter } = useDeviceServices()
  const token = useSessionStore((state) => state.token)
  const businessId = useActiveBusinessStore((state) => state.businessId)
  const query = useQuery({
    ...getBusinessOptions({ path: { businessId: businessId ?? '' } }),
    enabled: token !== null && businessId !== null,
    // Consumers read the result through context, where property tracking is late.
    notifyOnChangeProps: 'all',
  })

  // Closing screens and sheets still render after a sign-out or a switch.
  const [lastBusiness, setLastBusiness] = useState(query.data)
  if (query.data && query.data !== lastBusiness) setLastBusiness(query.data)
  // An effect would run after the screens have formatted their timestamps.
  setUtcOffsets(lastBusiness?.utcOffsets)

  const hasLostAccess = getApiFailure(query.error).code === 'access_revoked'
  useEffect(() => {
    if (businessId && hasLostAccess) void deleteBusinessData(businessId)
  }, [businessId, hasLostAccess])

  useEffect(() => {
    crashReporter.setBusinessId(businessId)
    if (token && businessId) return connectSocket(token, businessId)
  }, [crashReporter, token, businessId])

  return (
    <ActiveBusinessQueryContext value={query}>
      <ActiveBusinessContext value={lastBusiness}>
        {children}
      </ActiveBusinessContext>
    </ActiveBusinessQueryContext>
  )
}
