const POLL_INTERVAL_MS = 1500

// Only changed sections are replaced, which keeps the scroll position, focus and selection elsewhere.
async function refreshSections() {
  const response = await fetch('/dev')
  const page = new DOMParser().parseFromString(
    await response.text(),
    'text/html',
  )
  for (const section of page.querySelectorAll('section[id]')) {
    const currentSection = document.getElementById(section.id)
    if (!currentSection.isEqualNode(section))
      currentSection.replaceWith(section)
  }
}

function showError(message) {
  const banner = document.getElementById('error')
  banner.textContent = message
  banner.hidden = !message
}

document.addEventListener('submit', async (event) => {
  event.preventDefault()
  const { target: form, submitter } = event
  try {
    const response = await fetch(
      submitter.getAttribute('formaction') ?? form.action,
      {
        method: 'POST',
        body: new URLSearchParams(new FormData(form, submitter)),
      },
    )
    showError(response.ok ? '' : (await response.json()).message)
    await refreshSections()
  } catch {
    showError('The server is not answering. Check its terminal.')
  }
})

// A failed poll is expected while the server restarts; the next one recovers.
setInterval(() => refreshSections().catch(() => {}), POLL_INTERVAL_MS)
