import type { ReactElement } from 'react'
import Svg, { Circle, G, Path, Rect } from 'react-native-svg'

import type { Business, Theme } from '@/api/generated'

type SketchProps = Business['colors']

// The sites' own colours, which do not follow the app's dark mode.
const BLACK = '#0A0A0A'
const WHITE = '#FFFFFF'
const PHOTO_FILL = '#DDD3C4'

function ClassicSketch({ primary, accent }: SketchProps): ReactElement {
  return (
    <>
      <Rect width={60} height={80} fill={WHITE} />
      <Circle cx={8} cy={8} r={3} fill={primary} />
      <Rect x={14} y={7} width={18} height={2} rx={1} fill={BLACK} />
      <Rect x={5} y={14} width={50} height={20} rx={3} fill={primary} />
      <Rect x={9} y={25} width={22} height={3} rx={1.5} fill={WHITE} />
      <Circle cx={46} cy={24} r={5} fill={accent} />
      {[5, 31.5].map((x) => (
        <G key={x}>
          <Rect
            x={x}
            y={38}
            width={23.5}
            height={28}
            rx={3}
            fill={PHOTO_FILL}
          />
          <Rect x={x} y={69} width={15} height={2} rx={1} fill={BLACK} />
        </G>
      ))}
    </>
  )
}

function BoutiqueSketch({ primary, accent }: SketchProps): ReactElement {
  return (
    <>
      <Rect width={60} height={80} fill="#FAF7F0" />
      <Rect x={20} y={6} width={20} height={2} fill={BLACK} />
      <Rect y={12} width={60} height={16} fill={primary} />
      <Rect x={13} y={33} width={34} height={3} fill={BLACK} />
      <Rect x={26} y={39} width={8} height={1.5} fill={accent} />
      <Path
        d="M5 75V57a11.5 11.5 0 0 1 23 0v18zM32 75V57a11.5 11.5 0 0 1 23 0v18z"
        fill={PHOTO_FILL}
      />
    </>
  )
}

function BoldSketch({ accent }: SketchProps): ReactElement {
  return (
    <>
      <Rect width={60} height={80} fill={BLACK} />
      <Rect x={5} y={8} width={36} height={6} fill={WHITE} />
      <Rect x={5} y={17} width={46} height={6} fill={accent} />
      <Rect x={5} y={29} width={50} height={46} rx={1} fill={PHOTO_FILL} />
      <Rect x={8} y={65} width={18} height={7} fill={accent} />
    </>
  )
}

function MarketSketch({ primary }: SketchProps): ReactElement {
  return (
    <>
      <Rect width={60} height={80} fill="#E8EAEE" />
      <Rect width={60} height={16} fill={primary} />
      <Rect x={4} y={9} width={52} height={16} rx={3} fill={WHITE} />
      <Rect x={8} y={14} width={44} height={6} rx={3} fill="#E8EAEE" />
      {[28, 45, 62].map((y) => (
        <G key={y}>
          <Rect x={4} y={y} width={52} height={14} rx={3} fill={WHITE} />
          <Rect
            x={6}
            y={y + 2}
            width={10}
            height={10}
            rx={2}
            fill={PHOTO_FILL}
          />
          <Rect x={19} y={y + 6} width={16} height={2} rx={1} fill={BLACK} />
          <Rect x={42} y={y + 4} width={11} height={6} rx={3} fill={primary} />
        </G>
      ))}
    </>
  )
}

const SKETCHES: Record<Theme, (props: SketchProps) => ReactElement> = {
  classic: ClassicSketch,
  boutique: BoutiqueSketch,
  bold: BoldSketch,
  market: MarketSketch,
}

export function ThemeThumbnail({
  theme,
  colors,
}: {
  theme: Theme
  colors: SketchProps
}): ReactElement {
  const Sketch = SKETCHES[theme]
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 60 80"
      preserveAspectRatio="xMidYMid slice"
    >
      <Sketch {...colors} />
    </Svg>
  )
}
