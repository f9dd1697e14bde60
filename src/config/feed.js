/**
 * Returns the feed's base address, or null when this build has none that it may use: the address is
 * unset, or it is not HTTPS outside development.
 * @param {{ url?: string, isDevelopment?: boolean }} [options]
 */
export function getFeedUrl({
  url = process.env.EXPO_PUBLIC_FEED_URL,
  isDevelopment = __DEV__,
} = {}) {
  const allowedPattern = isDevelopment ? /^https?:\/\/\S+$/ : /^https:\/\/\S+$/;
  return allowedPattern.test(url ?? "") ? url : null;
}
