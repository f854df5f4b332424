export const CURRENCY_EXPONENTS = {
  KES: 2,
  UGX: 0,
  TZS: 2,
  RWF: 0,
  BIF: 0,
  ETB: 2,
  SSP: 2,
  SOS: 2,
  NGN: 2,
  GHS: 2,
  ZAR: 2,
  ZMW: 2,
  MWK: 2,
  AED: 2,
  GBP: 2,
  USD: 2,
} as const

export type Currency = keyof typeof CURRENCY_EXPONENTS

interface Country {
  /** The currencies that a business there may choose; the first is the default. */
  currencies: [Currency, ...Currency[]]
  timeZone: string
}

export const COUNTRIES = {
  KE: { currencies: ['KES'], timeZone: 'Africa/Nairobi' },
  UG: { currencies: ['UGX', 'USD'], timeZone: 'Africa/Kampala' },
  TZ: { currencies: ['TZS', 'USD'], timeZone: 'Africa/Dar_es_Salaam' },
  RW: { currencies: ['RWF', 'USD'], timeZone: 'Africa/Kigali' },
  BI: { currencies: ['BIF', 'USD'], timeZone: 'Africa/Bujumbura' },
  ET: { currencies: ['ETB', 'USD'], timeZone: 'Africa/Addis_Ababa' },
  SS: { currencies: ['SSP', 'USD'], timeZone: 'Africa/Juba' },
  SO: { currencies: ['SOS', 'USD'], timeZone: 'Africa/Mogadishu' },
  NG: { currencies: ['NGN', 'USD'], timeZone: 'Africa/Lagos' },
  GH: { currencies: ['GHS', 'USD'], timeZone: 'Africa/Accra' },
  ZA: { currencies: ['ZAR', 'USD'], timeZone: 'Africa/Johannesburg' },
  ZM: { currencies: ['ZMW', 'USD'], timeZone: 'Africa/Lusaka' },
  MW: { currencies: ['MWK', 'USD'], timeZone: 'Africa/Blantyre' },
  AE: { currencies: ['AED', 'USD'], timeZone: 'Asia/Dubai' },
  GB: { currencies: ['GBP', 'USD'], timeZone: 'Europe/London' },
} satisfies Record<string, Country>

export type CountryCode = keyof typeof COUNTRIES

export const COUNTRY_CODES = Object.keys(COUNTRIES) as CountryCode[]

export function isInKenya(business: { country: string }): boolean {
  return business.country === 'KE'
}
