const BUSY_TIMEOUT_MS = 20_000

// Shows a spinner in the pressed button and ignores repeated submits of a POST form.
// The button stays enabled, because a disabled submitter's name and value are not sent.
document.addEventListener('submit', (event) => {
  const { target: form, submitter } = event
  if (event.defaultPrevented || form.method !== 'post') return
  if ([...form.elements].some((element) => element.hasAttribute('aria-busy')))
    event.preventDefault()
  else submitter?.setAttribute('aria-busy', 'true')
  // A stopped or stalled navigation fires no event, and would leave the form locked.
  setTimeout(() => {
    if (!event.defaultPrevented) clearBusyButtons()
  }, BUSY_TIMEOUT_MS)
})

function clearBusyButtons() {
  for (const button of document.querySelectorAll('button[aria-busy]')) {
    button.removeAttribute('aria-busy')
  }
}

// The back-forward cache restores a page with its spinner still showing.
addEventListener('pageshow', clearBusyButtons)

document.querySelector('[aria-invalid="true"]')?.focus()
