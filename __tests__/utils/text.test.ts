import { getInitials, normalizeSearchText } from '@/utils/text'

it.each([
  ['Zuri Threads Nairobi', 'ZT'],
  ['🌸 wanjirũ', 'W'],
  ['0712 345 678', ''],
])('takes the initials of %j', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials)
})

it('removes case and accents from search text', () => {
  expect(normalizeSearchText('Wanjirũ')).toBe('wanjiru')
})
