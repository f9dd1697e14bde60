import { useNavigation, useRouter } from "expo-router";

import { useLearner } from "./useApp";

/** Returns a function that closes every adult screen, which locks the gate. */
export function useLeaveAdultArea() {
  const router = useRouter();
  const rootNavigation = useNavigation("/");
  const learner = useLearner();
  return function leaveAdultArea() {
    if (rootNavigation.canGoBack()) rootNavigation.goBack();
    else router.replace(learner ? "/board" : "/");
  };
}
