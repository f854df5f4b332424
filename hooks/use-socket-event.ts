import { useEffect, useEffectEvent } from 'react'

import { addSocketListener, type SocketEvents } from '@/lib/socket'

/** For side effects only: every event already refetches the business's queries. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  onEvent: (payload: SocketEvents[Name]) => void,
): void {
  const handleEvent = useEffectEvent((name: string, payload: unknown) => {
    if (name === eventName) onEvent(payload as SocketEvents[Name])
  })
  useEffect(
    () => addSocketListener((name, payload) => handleEvent(name, payload)),
    [],
  )
}
