const MAX_PHOTO_SIDE = 1280
const JPEG_QUALITY = 0.75
const SEND_TIMEOUT_MS = 60_000

const photoField = document.querySelector('.rider-photo')
const photoInput = photoField.querySelector('input')
const preview = photoField.querySelector('img')

// Resolves to the blob to upload, or to null.
let pendingPhoto = Promise.resolve(null)

async function resizePhoto(file) {
  const bitmap = await createImageBitmap(file)
  const scale = Math.min(
    1,
    MAX_PHOTO_SIDE / Math.max(bitmap.width, bitmap.height),
  )
  const canvas = document.createElement('canvas')
  canvas.width = Math.round(bitmap.width * scale)
  canvas.height = Math.round(bitmap.height * scale)
  canvas.getContext('2d').drawImage(bitmap, 0, 0, canvas.width, canvas.height)
  bitmap.close()
  const blob = await new Promise((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', JPEG_QUALITY),
  )
  return blob ?? file
}

function setPhoto(file) {
  photoField.dataset.state = file ? 'chosen' : 'empty'
  preview.hidden = true
  if (!file) photoInput.value = ''
  // The server explains a file that the browser cannot decode.
  pendingPhoto = file
    ? resizePhoto(file).catch(() => file)
    : Promise.resolve(null)
  pendingPhoto.then((blob) => {
    URL.revokeObjectURL(preview.src)
    if (blob) preview.src = URL.createObjectURL(blob)
  })
}

// The server's page replaces this one, except for the photo, which it cannot send back.
async function showRefusal(response) {
  const page = new DOMParser().parseFromString(
    await response.text(),
    'text/html',
  )
  const emptyPhotoField = page.querySelector('.rider-photo')
  if (!emptyPhotoField)
    throw new Error(`Status ${response.status} came without a form`)
  if (page.getElementById('photo-error')) setPhoto(null)
  emptyPhotoField.replaceWith(photoField)
  document.querySelector('main').replaceWith(page.querySelector('main'))
  document.querySelector('[aria-invalid="true"], [name="extraCash"]')?.focus()
}

async function sendForm(form) {
  const body = new FormData(form)
  const photo = await pendingPhoto
  body.delete('photo')
  if (photo) body.append('photo', photo, 'photo.jpg')
  const controller = new AbortController()
  setTimeout(() => controller.abort(), SEND_TIMEOUT_MS)
  const response = await fetch(form.action, {
    method: 'POST',
    body,
    signal: controller.signal,
  })
  if (response.status === 410) location.replace(form.action)
  else await showRefusal(response)
}

// forms.js runs first: it marks the button as busy and cancels a repeated submit.
document.addEventListener('submit', (event) => {
  const { target: form, submitter } = event
  if (form.id !== 'delivered-form' || event.defaultPrevented) return
  event.preventDefault()
  const sendError = document.getElementById('send-error')
  sendError.hidden = true
  sendForm(form).catch(() => {
    sendError.hidden = false
    submitter?.removeAttribute('aria-busy')
  })
})

preview.addEventListener('load', () => (preview.hidden = false))
photoInput.addEventListener('change', () => setPhoto(photoInput.files[0]))
photoField
  .querySelector('button')
  .addEventListener('click', () => setPhoto(null))
setPhoto(photoInput.files[0])
