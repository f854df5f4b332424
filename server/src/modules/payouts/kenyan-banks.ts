/** Each bank's M-Pesa paybill. Stored destinations refer to a bank by this name. */
export const KENYAN_BANK_PAYBILLS: ReadonlyMap<string, string> = new Map([
  ['Absa Bank', '303030'],
  ['Co-operative Bank', '400200'],
  ['Diamond Trust Bank', '516600'],
  ['Equity Bank', '247247'],
  ['Family Bank', '222111'],
  ['I&M Bank', '542542'],
  ['KCB Bank', '522522'],
  ['NCBA Bank', '880100'],
  ['Stanbic Bank', '600100'],
  ['Standard Chartered', '329329'],
])
