import { useCallback, useEffect, useState } from 'react'

interface Countdown {
  remainingSeconds: number
  start: (durationSeconds: number) => void
}

/** Counts against the clock, so it stays right while the app is in the background. */
export function useCountdown(initialSeconds = 0): Countdown {
  const [deadline, setDeadline] = useState(
    () => Date.now() + initialSeconds * 1000,
  )
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds)
  const isRunning = remainingSeconds > 0

  useEffect(() => {
    if (!isRunning) return
    const intervalId = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.round((deadline - Date.now()) / 1000)),
        ),
      1000,
    )
    return () => clearInterval(intervalId)
  }, [deadline, isRunning])

  const start = useCallback((durationSeconds: number) => {
    setDeadline(Date.now() + durationSeconds * 1000)
    setRemainingSeconds(durationSeconds)
  }, [])

  return { remainingSeconds, start }
}
