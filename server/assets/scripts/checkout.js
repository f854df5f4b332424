// The server renders each area's amounts into its option, so this script does no arithmetic.
const form = document.querySelector('form.checkout')
const {
  areaId,
  expectedTotal,
  discountCode,
  intent: applyButton,
} = form.elements

function showAreaTotals() {
  const { total, ...texts } = areaId.selectedOptions[0].dataset
  if (total === undefined) return
  expectedTotal.value = total
  for (const element of form.querySelectorAll('[data-area-text]')) {
    element.textContent = texts[element.dataset.areaText]
  }
}

if (areaId) {
  areaId.addEventListener('change', showAreaTotals)
  // The browser can restore an earlier choice after the page loads.
  addEventListener('pageshow', showAreaTotals)
}

// Enter in any other field places the order.
discountCode.addEventListener('keydown', (event) => {
  if (event.key !== 'Enter') return
  event.preventDefault()
  applyButton.click()
})
