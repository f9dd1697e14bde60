/** Opens every link from outside the app at the learner picker. */
export function redirectSystemPath() {
  return "/";
}
