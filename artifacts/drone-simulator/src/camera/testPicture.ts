import type { Readings } from '@remote-drone/controller-kit';
import { EARTH_RADIUS_M } from '@remote-drone/link-protocol';

export const WIDTH = 640;
export const HEIGHT = 360;

const HORIZON_ROW = 120;
const FOCAL_LENGTH_PX = 420;
const FIELD_SIZE_M = 10;
const HAZE_DISTANCE_M = 250;
const LENS_HEIGHT_M = 1;

const TIME_CODE_BITS = 32;
const TIME_CODE_ROWS = 16;

const LUMA = { black: 16, white: 235, sky: 170, ground: 125, contrast: 22 };
const NO_COLOUR = 128;
const CHROMA_PLANES = [
  { start: WIDTH * HEIGHT, sky: 156, ground: 104 },
  { start: WIDTH * HEIGHT * 1.25, sky: 106, ground: 112 },
];

const radians = (degrees: number | null): number => ((degrees ?? 0) * Math.PI) / 180;

/** A chequered plain as the aircraft would see it, so that the picture answers to the sticks. */
function drawGround(frame: Buffer, { lat, lon, altAgl, heading }: Readings): void {
  const north = (radians(lat) * EARTH_RADIUS_M) / FIELD_SIZE_M;
  // A whole degree of latitude, or flying north would slide the fields sideways.
  const east =
    (radians(lon) * Math.cos(radians(Math.round(lat ?? 0))) * EARTH_RADIUS_M) / FIELD_SIZE_M;
  const cos = Math.cos(radians(heading));
  const sin = Math.sin(radians(heading));
  const heightM = Math.max(0, altAgl ?? 0) + LENS_HEIGHT_M;

  for (let row = HORIZON_ROW; row < HEIGHT; row++) {
    const aheadM = (heightM * FOCAL_LENGTH_PX) / (row - HORIZON_ROW + 1);
    const contrast = LUMA.contrast * Math.max(0, 1 - aheadM / HAZE_DISTANCE_M);
    const ahead = aheadM / FIELD_SIZE_M;
    for (let column = 0; column < WIDTH; column++) {
      const right = (ahead * (column - WIDTH / 2)) / FOCAL_LENGTH_PX;
      const field =
        Math.floor(north + ahead * cos - right * sin) +
        Math.floor(east + ahead * sin + right * cos);
      frame[row * WIDTH + column] = LUMA.ground + (field & 1 ? contrast : -contrast);
    }
  }
}

/** The low 32 bits of the epoch milliseconds, highest first, white for 1. */
function drawTimeCode(frame: Buffer, epochMs: number): void {
  const cellWidth = WIDTH / TIME_CODE_BITS;
  for (let cell = 0; cell < TIME_CODE_BITS; cell++) {
    const bit = (epochMs >>> (TIME_CODE_BITS - 1 - cell)) & 1;
    frame.fill(bit ? LUMA.white : LUMA.black, cell * cellWidth, (cell + 1) * cellWidth);
  }
  for (let row = 1; row < TIME_CODE_ROWS; row++) frame.copy(frame, row * WIDTH, 0, WIDTH);
}

/** One frame in planar YUV 4:2:0, which the encoder takes without converting it. */
export function drawTestPicture(readings: Readings, epochMs: number): Buffer {
  const frame = Buffer.alloc(WIDTH * HEIGHT * 1.5, LUMA.sky);
  drawGround(frame, readings);
  drawTimeCode(frame, epochMs);
  for (const { start, sky, ground } of CHROMA_PLANES) {
    const at = (row: number): number => start + (row * WIDTH) / 4;
    frame.fill(NO_COLOUR, at(0), at(TIME_CODE_ROWS));
    frame.fill(sky, at(TIME_CODE_ROWS), at(HORIZON_ROW));
    frame.fill(ground, at(HORIZON_ROW), at(HEIGHT));
  }
  return frame;
}
