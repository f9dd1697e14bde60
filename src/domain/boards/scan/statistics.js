/** Returns the element of `values` at the quantile `fraction` (0-1); undefined if it is empty. */
export function getQuantile(values, fraction) {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((sortedValues.length - 1) * fraction)];
}

/** Returns the lower median of `values`; undefined if it is empty. */
export function getMedian(values) {
  return getQuantile(values, 0.5);
}

/** Returns the sum of `values`. */
export function getSum(values) {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns the differences between consecutive elements of `values`. */
export function listDifferences(values) {
  return values.slice(1).map((value, index) => value - values[index]);
}
