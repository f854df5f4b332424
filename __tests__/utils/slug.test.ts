import { suggestSlug } from '@/utils/slug'

it.each([
  ["Wanjirũ's Closet", 'wanjirus-closet'],
  ['🌸 Bags & Shoes 🌸', 'bags-shoes'],
  ['Mitumba Wholesale and Retails Gikomba', 'mitumba-wholesale-and-retails'],
])('derives a slug from %j', (name, expectedSlug) => {
  expect(suggestSlug(name)).toBe(expectedSlug)
})
