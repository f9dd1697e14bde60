import { FreeBoard } from "@/components/board/FreeBoard";
import { HomeHeader } from "@/components/home/HomeHeader";
import { LayoutSwitcher } from "@/components/spelling/LayoutSwitcher";
import { SpellingScreen } from "@/components/spelling/SpellingScreen";

export default function BoardScreen() {
  const header = (
    <HomeHeader>
      <LayoutSwitcher />
    </HomeHeader>
  );
  return (
    <SpellingScreen header={header}>
      <FreeBoard />
    </SpellingScreen>
  );
}
