const POLL_TIMEOUT_MS = 15_000

const { liveState, liveIntervalSeconds, liveUrl } = document.body.dataset

async function reloadIfStateChanged() {
  const controller = new AbortController()
  setTimeout(() => controller.abort(), POLL_TIMEOUT_MS)
  const response = await fetch(liveUrl, { signal: controller.signal })
  if (!response.ok) return
  const page = new DOMParser().parseFromString(
    await response.text(),
    'text/html',
  )
  if (page.body.dataset.liveState !== liveState) location.replace(liveUrl)
}

async function pollState() {
  // A request that fails or stalls on a weak connection is repeated at the next interval.
  if (!document.hidden) await reloadIfStateChanged().catch(() => undefined)
  setTimeout(pollState, liveIntervalSeconds * 1000)
}

function startCountdown(element) {
  const deadline = Date.now() + element.dataset.countdownSeconds * 1000
  setInterval(() => {
    const seconds = Math.max(0, Math.round((deadline - Date.now()) / 1000))
    element.textContent = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`
  }, 1000)
}

setTimeout(pollState, liveIntervalSeconds * 1000)
document.querySelectorAll('[data-countdown-seconds]').forEach(startCountdown)
