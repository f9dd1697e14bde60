import { Redirect, Stack } from "expo-router";

import { AdultArea } from "@/components/gate/AdultArea";
import { STACK_OPTIONS } from "@/components/shell/stackOptions";
import { useLearner } from "@/hooks/useApp";

const ROUTES_WITHOUT_LEARNER = ["add-learner", "import-learner"];

export default function AdultLayout() {
  const learner = useLearner();
  const renderScreen = ({ route, children }) =>
    learner || ROUTES_WITHOUT_LEARNER.includes(route.name) ? children : <Redirect href="/" />;

  return (
    <AdultArea>
      <Stack screenOptions={STACK_OPTIONS} screenLayout={renderScreen} />
    </AdultArea>
  );
}
