import { convertHsvToRgb, convertRgbToHsv, type Rgb } from '@eavelight/core';

/** Measured from the top left corner of the wheel's bounding box. */
export interface WheelPoint {
  x: number;
  y: number;
}

/** Hue runs clockwise from red at the top. A `point` outside the wheel has full saturation. */
export function getColorAtPoint({ x, y }: WheelPoint, radius: number): Rgb {
  return convertHsvToRgb({
    hue: (Math.atan2(x - radius, radius - y) * 180) / Math.PI,
    saturation: Math.min(1, Math.hypot(x - radius, y - radius) / radius),
    value: 1,
  });
}

export function getWheelPoint(hue: number, saturation: number, radius: number): WheelPoint {
  const angle = (hue * Math.PI) / 180;
  return {
    x: radius * (1 + saturation * Math.sin(angle)),
    y: radius * (1 - saturation * Math.cos(angle)),
  };
}

export function getPointOfColor(color: Rgb, radius: number): WheelPoint {
  const { hue, saturation } = convertRgbToHsv(color);
  return getWheelPoint(hue, saturation, radius);
}
