import { formatPhone, parsePhone } from '@/utils/phone'

describe('parsePhone', () => {
  it.each([
    '٠٧١٢٣٤٥٦٧٨',
    "'+254712345678",
    '0712 345 678',
    '712345678',
    '+254 712-345-678',
    '+254 0712345678',
    '254712345678',
    '00254712345678',
    '(0712) 345678',
    '\u202a+254 712 345678\u202c',
  ])('normalizes %j', (text) => {
    expect(parsePhone(text, 'KE')).toBe('+254712345678')
  })

  it.each([
    ['0110 000 001', '+254110000001'],
    ['+254 141 000 001', '+254141000001'],
  ])('accepts the newer Kenyan range in %j', (text, expectedPhone) => {
    expect(parsePhone(text, 'KE')).toBe(expectedPhone)
  })

  it.each(['011000000', '07123456789', '0212345678', 'call 0712345678', ''])(
    'rejects %j',
    (text) => {
      expect(parsePhone(text, 'KE')).toBeNull()
    },
  )

  it('reads a national number in the given country', () => {
    expect(parsePhone('0772 123456', 'UG')).toBe('+256772123456')
  })

  it('prefers an explicit country code to the given country', () => {
    expect(parsePhone('+256 772 123456', 'KE')).toBe('+256772123456')
  })
})

describe('formatPhone', () => {
  it.each([
    ['+254712345678', 'KE', '0712 345 678'],
    ['+254712345678', undefined, '+254 712 345 678'],
    ['+256772123456', 'UG', '0772 123456'],
    ['+256772123456', 'KE', '+256 772 123456'],
  ])('formats %s for country %s', (phone, country, expectedText) => {
    expect(formatPhone(phone, country)).toBe(expectedText)
  })
})
