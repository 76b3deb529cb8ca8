/** Orders by UTF-16 code units in every locale. ISO timestamps sort chronologically. */
export function compareCodeUnits(left = '', right = ''): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
