const ANSWER_DELAY_MS = 1500

/** Answers status lookups, transfers and refunds after a delay, as the real providers do. */
export interface AutomaticAnswers {
  isEnabled: boolean
  scheduleAnswer(sendAnswer: () => Promise<unknown>): void
  cancelAnswers(): void
}

export function createAutomaticAnswers(): AutomaticAnswers {
  const timers = new Set<NodeJS.Timeout>()
  const automaticAnswers: AutomaticAnswers = {
    isEnabled: false,
    scheduleAnswer(sendAnswer) {
      if (!automaticAnswers.isEnabled) return
      const timer = setTimeout(() => {
        timers.delete(timer)
        sendAnswer().catch((error: unknown) =>
          console.error('Automatic answer failed:', error),
        )
      }, ANSWER_DELAY_MS)
      timers.add(timer)
    },
    cancelAnswers() {
      timers.forEach(clearTimeout)
      timers.clear()
    },
  }
  return automaticAnswers
}
