// The server enforces the same limits; the forms repeat them to refuse input while offline.
export const MAX_PHOTO_COUNT = 8
export const MAX_VARIANT_COUNT = 100
export const MAX_OPTION_LENGTH = 30
export const MAX_NAME_LENGTH = 80
export const MAX_DESCRIPTION_LENGTH = 2000

export const MAX_BULK_PHOTO_COUNT = 40
