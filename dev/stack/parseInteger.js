/** Returns the option or variable `name` as an integer from `min` to `max`, or throws. */
export function parseInteger(name, value, {min, max}) {
  const number = Number(value);
  if (!Number.isInteger(number) || number < min || number > max) {
    throw new Error(`${name} must be ${min}-${max}, received ${value}`);
  }
  return number;
}
