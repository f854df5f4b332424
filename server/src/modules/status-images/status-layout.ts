import { colord } from 'colord'
import QRCode from 'qrcode'
import type { SiteColors } from '../../db/schema/businesses.js'
import { getReadableTextColor } from '../../lib/colors.js'
import {
  drawText,
  measureText,
  wrapText,
  type TextStyle,
} from './text-outlines.js'

// WhatsApp and Instagram draw their own controls over the top and bottom 150 pixels.

export const CANVAS = { width: 1080, height: 1920 }
const MARGIN = 60
const CARD_WIDTH = CANVAS.width - 2 * MARGIN
const CARD_RADIUS = 48
export const LOGO_BOX = { left: MARGIN, top: 150, width: 96, height: 96 }
export const PHOTO_BOX = {
  left: MARGIN,
  top: 280,
  width: CARD_WIDTH,
  height: 1000,
}
const PANEL = {
  top: PHOTO_BOX.top + PHOTO_BOX.height,
  height: 400,
  padding: 44,
}
const QR_CODE = { left: 700, top: PANEL.top + 20, size: 300 }
const TEXT_LEFT = MARGIN + PANEL.padding
const TEXT_WIDTH = QR_CODE.left - TEXT_LEFT - 8
const MUTED_COLOR = '#4b5563'
const TEXT_COLOR = '#0a0a0a'

export interface StatusContent {
  colors: SiteColors
  hasLogo: boolean
  shopName: string
  shopAddress: string
  badgeText: string
  name: string
  price: string
  /** Empty for a product without sizes. */
  sizes: string
  qrCodeUrl: string
  qrCodeLabel: string
}

/** The SVG that covers the photo and the logo, with a cut-out for each. */
export async function drawOverlay(content: StatusContent): Promise<string> {
  const background = colord(content.colors.primary).toHex()
  const color = getReadableTextColor(background)
  const nameLeft = MARGIN + (content.hasLogo ? LOGO_BOX.width + 28 : 0)
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS.width}" height="${CANVAS.height}">
    <rect x="0" y="${PANEL.top}" width="100%" height="${PANEL.height}" fill="#fff"/>
    ${drawFrame(background, content.hasLogo)}
    ${drawText(content.shopName, { weight: 'bold', size: 52, color }, { x: nameLeft, baseline: 217, maxWidth: CANVAS.width - MARGIN - nameLeft })}
    ${drawBadge(content.badgeText, colord(content.colors.accent).toHex())}
    ${drawDetails(content)}
    ${await drawQrCode(content)}
    ${drawText(content.shopAddress, { weight: 'medium', size: 42, color }, { x: CANVAS.width / 2, baseline: 1756, maxWidth: CARD_WIDTH, isCentered: true })}
  </svg>`
}

function drawFrame(background: string, hasLogo: boolean): string {
  const { left, top, width, height } = LOGO_BOX
  const logoCutOut = `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="${width / 2}"`
  return `<mask id="frame">
      <rect width="100%" height="100%" fill="#fff"/>
      <rect x="${MARGIN}" y="${PHOTO_BOX.top}" width="${CARD_WIDTH}" height="${PHOTO_BOX.height + PANEL.height}" rx="${CARD_RADIUS}"/>
      ${hasLogo ? `${logoCutOut}/>` : ''}
    </mask>
    <rect width="100%" height="100%" fill="${background}" mask="url(#frame)"/>
    ${hasLogo ? `${logoCutOut} fill="none" stroke="#fff" stroke-width="4"/>` : ''}`
}

function drawBadge(text: string, fill: string): string {
  const style: TextStyle = {
    weight: 'bold',
    size: 44,
    color: getReadableTextColor(fill),
  }
  const left = MARGIN + 32
  const top = PHOTO_BOX.top + 32
  const textWidth = measureText(text, style)
  return `<rect x="${left}" y="${top}" width="${textWidth + 64}" height="84" rx="42" fill="${fill}"/>
    ${drawText(text, style, { x: left + 32, baseline: top + 58, maxWidth: textWidth })}`
}

/** The name, price and sizes, centred vertically in the panel. */
function drawDetails({ name, price, sizes }: StatusContent): string {
  const nameStyle: TextStyle = { weight: 'medium', size: 46, color: TEXT_COLOR }
  const priceStyle: TextStyle = { weight: 'bold', size: 96, color: TEXT_COLOR }
  const sizesStyle: TextStyle = {
    weight: 'medium',
    size: 38,
    color: MUTED_COLOR,
  }
  const lines = [
    ...wrapText(name, nameStyle, TEXT_WIDTH, 2).map((text) => ({
      text,
      style: nameStyle,
    })),
    { text: price, style: priceStyle },
    ...(sizes ? wrapText(sizes, sizesStyle, TEXT_WIDTH, 2) : []).map(
      (text) => ({ text, style: sizesStyle }),
    ),
  ]
  const getLineHeight = (style: TextStyle): number => style.size * 1.28
  const blockHeight = lines.reduce(
    (sum, { style }) => sum + getLineHeight(style),
    0,
  )

  let top = PANEL.top + (PANEL.height - blockHeight) / 2
  return lines
    .map(({ text, style }) => {
      const baseline = top + style.size
      top += getLineHeight(style)
      return drawText(text, style, {
        x: TEXT_LEFT,
        baseline,
        maxWidth: TEXT_WIDTH,
      })
    })
    .join('')
}

async function drawQrCode({
  qrCodeUrl,
  qrCodeLabel,
}: StatusContent): Promise<string> {
  const { left, top, size } = QR_CODE
  const qrCode = await QRCode.toString(qrCodeUrl, {
    type: 'svg',
    width: size,
    margin: 3,
  })
  return `<g transform="translate(${left} ${top})">${qrCode}</g>
    ${drawText(qrCodeLabel, { weight: 'medium', size: 32, color: MUTED_COLOR }, { x: left + size / 2, baseline: top + size + 30, maxWidth: size, isCentered: true })}`
}
