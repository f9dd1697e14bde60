import { MissingItem } from "@/components/ui/RecordScreen";
import { Screen } from "@/components/ui/Screen";

export default function NotFoundScreen() {
  return (
    <Screen>
      <MissingItem />
    </Screen>
  );
}
