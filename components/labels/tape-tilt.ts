const TAPE_TILTS = [-1, 0.8, -0.5, 1, -1.1, 0.6];

/** Returns the tilt in degrees of the tape at `index`. Neighbours lean opposite ways. */
export function getTapeTilt(index: number): number {
  return TAPE_TILTS[index % TAPE_TILTS.length] ?? 0;
}
