// A ducted quad from above, on the 108 × 108 canvas of an adaptive icon and
// inside its safe circle. The highlighted duct and its arm form a Q.

export const CANVAS_SIZE = 108;
export const ICON_GRADIENT = { start: '#04205A', end: '#0B4FC8' };

export interface LogoColors {
  frame: string;
  highlight: string;
}

export const LOGO_COLORS = {
  icon: { frame: '#FFFFFF', highlight: '#00D4FF' },
  monochrome: { frame: '#000000', highlight: '#000000' },
  light: { frame: '#04205A', highlight: '#0B5FE8' },
  dark: { frame: '#ECF0F6', highlight: '#00D4FF' },
} satisfies Record<string, LogoColors>;

/** A path drawn with round caps and joins, and no fill. */
export interface LogoStroke {
  path: string;
  width: number;
  color: string;
}

const CENTER = CANVAS_SIZE / 2;
const MOTOR_OFFSET = 14;
const DUCT_RADIUS = 9;

function buildCircle(x: number, y: number, radius: number): string {
  const arc = `A${radius},${radius} 0 1 0`;
  return `M${x - radius},${y} ${arc} ${x + radius},${y} ${arc} ${x - radius},${y} Z`;
}

function buildArm(xSign: number, ySign: number, color: string): LogoStroke[] {
  const x = CENTER + xSign * MOTOR_OFFSET;
  const y = CENTER + ySign * MOTOR_OFFSET;
  return [
    { path: buildCircle(x, y, DUCT_RADIUS), width: 3, color },
    { path: `M${x},${y} L${CENTER},${CENTER}`, width: 3.6, color },
    { path: buildCircle(x, y, 1.5), width: 3.2, color },
  ];
}

export function buildLogo({ frame, highlight }: LogoColors): LogoStroke[] {
  return [
    ...buildArm(1, -1, frame),
    ...buildArm(-1, 1, frame),
    ...buildArm(1, 1, frame),
    ...buildArm(-1, -1, highlight),
    {
      path: `M${CENTER},${CENTER - 3.5} V${CENTER + 3.5}`,
      width: 8,
      color: frame,
    },
  ];
}
