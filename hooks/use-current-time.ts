import { useEffect, useState } from 'react'

const TICK_INTERVAL_MS = 60_000

/** Epoch milliseconds, updated every minute. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now)
  useEffect(() => {
    const intervalId = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [])
  return now
}
