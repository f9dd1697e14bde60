/** Formats an integer with thousands separators: "10,000". */
export function formatCount(count) {
  return count.toLocaleString("en-US");
}
