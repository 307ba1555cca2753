import { range, windowed } from 'es-toolkit';
import { memo, type ReactElement, useId } from 'react';

type Point = readonly [x: number, y: number];

const WIDTH = 900;
const HEIGHT = 220;
const GROUND_Y = 208;
const BULB_SPACING = 10;
const WINDOW_PITCH = { x: 24, y: 28 };
const WARM_WHITE = ['#ffc46b'];

/** Each roof runs from the left eave to the right eave. */
const BUILDINGS: { roof: Point[]; colors: string[] }[] = [
  {
    roof: [
      [14, 160],
      [58, 128],
      [102, 160],
    ],
    colors: WARM_WHITE,
  },
  {
    roof: [
      [112, 116],
      [222, 116],
    ],
    colors: ['#22d3ee', '#3b82f6', '#8b5cf6'],
  },
  {
    roof: [
      [232, 140],
      [252, 112],
      [322, 112],
      [342, 140],
    ],
    colors: WARM_WHITE,
  },
  {
    roof: [
      [352, 112],
      [412, 112],
      [412, 72],
      [447, 34],
      [482, 72],
      [482, 112],
      [542, 112],
    ],
    colors: ['#34d399', '#22d3ee', '#8b5cf6', '#ec4899'],
  },
  {
    roof: [
      [552, 140],
      [600, 102],
      [648, 140],
    ],
    colors: ['#ff3b47', '#ff3b47', '#fff3e0'],
  },
  {
    roof: [
      [658, 86],
      [766, 86],
    ],
    colors: WARM_WHITE,
  },
  {
    roof: [
      [776, 144],
      [830, 116],
      [884, 144],
    ],
    colors: ['#fb923c', '#a855f7'],
  },
];

function getBulbPoints(roof: Point[]): Point[] {
  const points = windowed(roof, 2).flatMap((edge) => {
    const [[startX, startY], [endX, endY]] = edge as [Point, Point];
    const bulbCount = Math.round(Math.hypot(endX - startX, endY - startY) / BULB_SPACING);
    return range(bulbCount).map((index): Point => [
      startX + ((endX - startX) * index) / bulbCount,
      startY + ((endY - startY) * index) / bulbCount,
    ]);
  });
  return [...points, ...roof.slice(-1)];
}

function Building({ roof, colors }: (typeof BUILDINGS)[number]): ReactElement {
  const id = useId();
  const [left, eaveY] = roof[0]!;
  const [right] = roof.at(-1)!;
  const outline = [[left, GROUND_Y], ...roof, [right, GROUND_Y]].join(' ');
  const columnCount = Math.floor((right - left - 12) / WINDOW_PITCH.x);
  const rowCount = Math.floor((GROUND_Y - eaveY - 8) / WINDOW_PITCH.y);
  const firstWindowX = (left + right - (columnCount - 1) * WINDOW_PITCH.x) / 2 - 5;
  const renderBulbs = (radiusX: number, radiusY: number): ReactElement[] =>
    getBulbPoints(roof).map(([x, y], index) => (
      <ellipse
        key={index}
        cx={x}
        cy={y}
        rx={radiusX}
        ry={radiusY}
        fill={colors[index % colors.length]}
      />
    ));
  return (
    <g>
      <clipPath id={`${id}wall`}>
        <polygon points={outline} />
      </clipPath>
      <filter id={`${id}glow`} y="-100%" height="300%">
        <feGaussianBlur stdDeviation="2.6" />
      </filter>
      <polygon points={outline} fill="#1b2540" />
      <g clipPath={`url(#${id}wall)`} filter={`url(#${id}glow)`} opacity="0.42">
        {renderBulbs(3.2, 26)}
      </g>
      {range(columnCount * rowCount).map((index) => (
        <rect
          key={index}
          x={firstWindowX + (index % columnCount) * WINDOW_PITCH.x}
          y={eaveY + 16 + Math.floor(index / columnCount) * WINDOW_PITCH.y}
          width="10"
          height="15"
          rx="1.5"
          fill={(index * index + left) % 7 < 3 ? '#d3a965' : '#101830'}
        />
      ))}
      <g filter={`url(#${id}glow)`}>{renderBulbs(3.6, 3.6)}</g>
      {renderBulbs(1.9, 1.9)}
    </g>
  );
}

/** A street of lit rooflines, for a dark background. */
export const StreetIllustration = memo(function StreetIllustration({
  className,
}: {
  className: string;
}): ReactElement {
  return (
    <svg
      aria-hidden
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMaxYMax meet"
      overflow="visible"
      className={className}
    >
      {range(120).map((index) => (
        <circle
          key={index}
          cx={(index * index * 37 + index * 131) % WIDTH}
          cy={90 - ((index * index * 13 + index * 71) % 1009)}
          r={0.7 + (index % 3) * 0.25}
          fill="#fff"
          opacity={0.25 + (index % 4) * 0.15}
        />
      ))}
      <path d="M832 30a15 15 0 1 0 17 20a13 13 0 0 1-17-20" fill="#d5d8ee" />
      {BUILDINGS.map((building, index) => (
        <Building key={index} {...building} />
      ))}
      <rect x={-2 * WIDTH} y={GROUND_Y} width={4 * WIDTH} height={HEIGHT} fill="#070b17" />
    </svg>
  );
});
