export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 180;
export const GROUND_Y = 156;

export const BULB_COUNT = 25;
export const BULB_PITCH = 13;
export const ROOFLINE_WIDTH = BULB_COUNT * BULB_PITCH;

const PEAK = { x: SCENE_WIDTH / 2, y: 30 };
const GABLE_SLOPE = 0.8;
const WING_EAVE_Y = 87;
const GARAGE_EAVE_Y = 95;

export const BULB_POSITIONS = Array.from({ length: BULB_COUNT }, (_, index) => {
  const offset = (index - (BULB_COUNT - 1) / 2) * BULB_PITCH;
  const eaveY = offset < 0 ? WING_EAVE_Y : GARAGE_EAVE_Y;
  return { x: PEAK.x + offset, y: Math.min(eaveY, PEAK.y + Math.abs(offset) * GABLE_SLOPE) };
});

/** Stroked with round caps, this path draws a dot at each bulb. */
export const BULB_DOTS_PATH = BULB_POSITIONS.map(({ x, y }) => `M${x} ${y}h.1`).join('');

const PANE = { width: 10, height: 11, gap: 1.6 };
const WINDOW_CENTERS = [
  { x: 68, y: 126 },
  { x: 108, y: 126 },
  { x: 162, y: 126 },
  { x: 238, y: 126 },
  { x: 200, y: 82 },
];

/** The path data of every window's four panes. */
export const WINDOW_PANES_PATH = WINDOW_CENTERS.flatMap(({ x, y }) =>
  [x - PANE.width - PANE.gap / 2, x + PANE.gap / 2].flatMap((left) =>
    [y - PANE.height - PANE.gap / 2, y + PANE.gap / 2].map(
      (top) => `M${left} ${top}h${PANE.width}v${PANE.height}h${-PANE.width}z`,
    ),
  ),
).join('');
