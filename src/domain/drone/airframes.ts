import type { DroneClass } from './drone';

// Top views of each class's airframe: the placeholder for a drone without a
// photo, in the app and in the report.

export const AIRFRAME_VIEW_BOX = '-50 -50 100 100';

export interface AirframeLayer {
  path: string;
  /** Both paints use the foreground colour, or the background colour for a cutout. */
  fillOpacity: number;
  strokeOpacity: number;
  strokeWidth: number;
  isCutout?: boolean;
}

interface AirframeGeometry {
  /** The positions of the front right and rear right motors, as [x, y]. */
  frontMotor: [number, number];
  rearMotor: [number, number];
  propRadius: number;
  bladeCount: number;
  /** 0 for open props. */
  ductWidth: number;
  armWidth: number;
  bodySize: [number, number];
  antennaLength: number;
}

function buildCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}

function buildRectangle(width: number, top: number, bottom: number): string {
  return `M${-width / 2} ${top}H${width / 2}V${bottom}H${-width / 2}z`;
}

function buildBlade(
  x: number,
  y: number,
  length: number,
  angle: number,
): string {
  const formatPoint = (distance: number, angleOffset: number): string => {
    const pointX = x + distance * Math.cos(angle + angleOffset);
    const pointY = y + distance * Math.sin(angle + angleOffset);
    return `${pointX.toFixed(1)} ${pointY.toFixed(1)}`;
  };
  const tip = formatPoint(length, 0);
  return `M${x} ${y}Q${formatPoint(length * 0.75, 0.42)} ${tip}Q${formatPoint(length * 0.75, -0.26)} ${x} ${y}z`;
}

function buildAirframe(geometry: AirframeGeometry): AirframeLayer[] {
  const { propRadius, bladeCount, ductWidth, armWidth, antennaLength } =
    geometry;
  const [bodyWidth, bodyLength] = geometry.bodySize;
  const bodyEnd = bodyLength / 2;
  const motors = [geometry.frontMotor, geometry.rearMotor].flatMap(([x, y]) => [
    { x, y },
    { x: -x, y },
  ]);
  const blades = motors.flatMap(({ x, y }, motorIndex) =>
    Array.from({ length: bladeCount }, (_, bladeIndex) =>
      buildBlade(
        x,
        y,
        propRadius - 1.5,
        motorIndex * 0.9 + (2 * Math.PI * bladeIndex) / bladeCount,
      ),
    ),
  );
  const solidPaint = { fillOpacity: 1, strokeOpacity: 1 };
  return [
    {
      path: motors.map(({ x, y }) => buildCircle(x, y, propRadius)).join(''),
      fillOpacity: 0.09,
      strokeOpacity: ductWidth > 0 ? 0.9 : 0.45,
      strokeWidth: ductWidth || 0.7,
    },
    {
      path: blades.join(''),
      fillOpacity: 0.5,
      strokeOpacity: 0,
      strokeWidth: 0,
    },
    {
      ...solidPaint,
      path: motors
        .map(({ x, y }) => `M0 ${y / 5}L${x} ${y}${buildCircle(x, y, 2.2)}`)
        .join(''),
      strokeWidth: armWidth,
    },
    {
      ...solidPaint,
      path: `M0 0V${bodyEnd + antennaLength}`,
      strokeWidth: 1.6,
    },
    {
      ...solidPaint,
      path: buildRectangle(bodyWidth - 8, 4 - bodyEnd, bodyEnd - 4),
      strokeWidth: 8,
    },
    {
      ...solidPaint,
      path:
        buildRectangle(bodyWidth - 9, 12 - bodyEnd, bodyEnd - 7) +
        buildCircle(0, 5.5 - bodyEnd, 0.6),
      strokeWidth: 3,
      isCutout: true,
    },
  ];
}

const FREESTYLE: AirframeGeometry = {
  frontMotor: [28, -25],
  rearMotor: [28, 25],
  propRadius: 18,
  bladeCount: 3,
  ductWidth: 0,
  armWidth: 4.5,
  bodySize: [14, 40],
  antennaLength: 0,
};

export const AIRFRAMES: Record<DroneClass, AirframeLayer[]> = {
  freestyle: buildAirframe(FREESTYLE),
  longRange: buildAirframe({
    ...FREESTYLE,
    frontMotor: [31, -21],
    rearMotor: [23, 26],
    bladeCount: 2,
    armWidth: 3.6,
    bodySize: [12, 48],
    antennaLength: 20,
  }),
  cinewhoop: buildAirframe({
    ...FREESTYLE,
    frontMotor: [23, -23],
    rearMotor: [23, 23],
    propRadius: 20,
    bladeCount: 5,
    ductWidth: 4.5,
    bodySize: [16, 38],
  }),
  racing: buildAirframe({
    ...FREESTYLE,
    frontMotor: [22, -29],
    rearMotor: [22, 29],
    armWidth: 3.4,
    bodySize: [12, 30],
    antennaLength: 8,
  }),
  tinywhoop: buildAirframe({
    ...FREESTYLE,
    frontMotor: [19, -19],
    rearMotor: [19, 19],
    propRadius: 16.5,
    ductWidth: 2.6,
    armWidth: 2.6,
    bodySize: [13, 26],
  }),
  other: buildAirframe({
    ...FREESTYLE,
    frontMotor: [26, -26],
    rearMotor: [26, 26],
    bladeCount: 2,
    bodySize: [20, 30],
  }),
};
