// Renders every image in app/assets and app/pwa.
// Run it with `npm run assets -w @memory-companion/app`.
import path from 'node:path'
import sharp from 'sharp'
import { darkTheme, lightTheme } from '../src/ui/palette'
import { buildTileIconSvg } from '../src/widgets/buildTileIconSvg'
import { buildWidgetContent } from '../src/widgets/widgetContent'

const ASSET_DIRECTORY = path.join(__dirname, '../assets')
const PWA_DIRECTORY = path.join(__dirname, '../pwa')

const PIN_COLOR = '#F2C566'
const PIN_COLOR_ON_LIGHT = '#E0A63A'
const PETAL_PATH =
  'M-2.9 -12L-25.9 -44.5A31.7 31.7 0 1 1 25.9 -44.5L2.9 -12A3.55 3.55 0 0 1 -2.9 -12Z'
const PIN_HOLE_PATH = 'M-12 -63a12 12 0 1 0 24 0a12 12 0 1 0 -24 0Z'

/** Keeps the mark well inside the 66 dp circle that every launcher shows of a 108 dp layer. */
const ADAPTIVE_ICON_SCALE = 0.5
const ICON_SCALE = 0.76
/** Keeps the mark inside the safe zone of a maskable web icon, a circle of 80%. */
const MASKABLE_ICON_SCALE = 0.64

/** Draws a forget-me-not whose top petal is a map pin. At `scale` 1 it fills the canvas. */
function drawMark(scale: number, petalColor: string, pinColor = PIN_COLOR): string {
  const petals = [72, 144, 216, 288].map(
    (angle) => `<path d="${PETAL_PATH}" fill="${petalColor}" transform="rotate(${angle})"/>`,
  )
  return `<g transform="scale(${scale}) translate(0 4)">
    ${petals.join('')}
    <path d="${PETAL_PATH}${PIN_HOLE_PATH}" fill="${pinColor}" fill-rule="evenodd"/>
  </g>`
}

function drawBackground(cornerRadius: number): string {
  return `<rect x="-100" y="-100" width="200" height="200" rx="${cornerRadius}"
    fill="${lightTheme.colors.accent}"/>`
}

function buildSquareSvg(pixelSize: number, ...layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="-100 -100 200 200">${layers.join('')}</svg>`
}

/** Android's widget picker shows one image for all languages, so bars replace the labels. */
function buildWidgetPreviewSvg(): string {
  const { backgroundColor, tiles } = buildWidgetContent('en').light
  const tileGroups = tiles.map(
    (tile, index) => `<g transform="translate(${8 + index * 156} 8)">
      <rect width="148" height="72" rx="16" fill="${tile.backgroundColor}"/>
      <g transform="translate(26 24)">${buildTileIconSvg(tile)}</g>
      <rect x="60" y="32" width="58" height="8" rx="4" fill="${tile.color}" opacity="0.6"/>
    </g>`,
  )
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="176" viewBox="0 0 320 88">
    <rect width="320" height="88" rx="24" fill="${backgroundColor}"/>${tileGroups.join('')}
  </svg>`
}

async function renderAssets(): Promise<void> {
  const { accent, background } = lightTheme.colors
  const darkAccent = darkTheme.colors.accent
  const logo = drawBackground(44) + drawMark(0.86, background)
  await writeImages(ASSET_DIRECTORY, {
    'icon.png': buildSquareSvg(1024, drawBackground(0), drawMark(ICON_SCALE, background)),
    'icon-dark.png': buildSquareSvg(1024, drawMark(ICON_SCALE, darkAccent)),
    'adaptive-icon.png': buildSquareSvg(1024, drawMark(ADAPTIVE_ICON_SCALE, background)),
    'monochrome-icon.png': buildSquareSvg(1024, drawMark(ADAPTIVE_ICON_SCALE, 'white', 'white')),
    'notification-icon.png': buildSquareSvg(96, drawMark(1, 'white', 'white')),
    'logo.png': buildSquareSvg(512, logo),
    'splash.png': buildSquareSvg(512, drawMark(1, accent, PIN_COLOR_ON_LIGHT)),
    'splash-dark.png': buildSquareSvg(512, drawMark(1, darkAccent)),
    'widget-preview.png': buildWidgetPreviewSvg(),
  })
  await writeImages(PWA_DIRECTORY, {
    'icon-192.png': buildSquareSvg(192, logo),
    'icon-512.png': buildSquareSvg(512, logo),
    'icon-maskable.png': buildSquareSvg(
      512,
      drawBackground(0),
      drawMark(MASKABLE_ICON_SCALE, background),
    ),
    'apple-touch-icon.png': buildSquareSvg(
      180,
      drawBackground(0),
      drawMark(ICON_SCALE, background),
    ),
  })
}

async function writeImages(
  outputDirectory: string,
  svgByFileName: Record<string, string>,
): Promise<void> {
  for (const [fileName, svg] of Object.entries(svgByFileName)) {
    await sharp(Buffer.from(svg)).toFile(path.join(outputDirectory, fileName))
  }
}

void renderAssets()
