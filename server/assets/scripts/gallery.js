const track = document.querySelector('.gallery-track')
const thumbnails = [...document.querySelectorAll('.gallery-thumbnails a')]

function markCurrentThumbnail() {
  const currentIndex = Math.round(track.scrollLeft / track.clientWidth)
  thumbnails.forEach((thumbnail, index) => {
    if (index === currentIndex) thumbnail.setAttribute('aria-current', 'true')
    else thumbnail.removeAttribute('aria-current')
  })
}

// Following the link would add a history entry for each photo.
thumbnails.forEach((thumbnail, index) => {
  thumbnail.addEventListener('click', (event) => {
    event.preventDefault()
    track.scrollTo({ left: index * track.clientWidth })
  })
})

track.addEventListener('scroll', markCurrentThumbnail, { passive: true })
markCurrentThumbnail()
