import { useRouter } from "expo-router";

import { Bar } from "@/components/ui/Bar";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useLearner } from "@/hooks/useApp";
import { useScreenSize } from "@/hooks/useScreenSize";
import { t } from "@/i18n";

import { KeyButton } from "./KeyButton";
import { LayoutMenuButton } from "./LayoutSwitcher";

/** Opens the free board above the exercise, which stays mounted with its answer. */
function TalkButton() {
  const router = useRouter();
  const { isNarrow } = useScreenSize();
  return (
    <KeyButton
      id="talk"
      icon="chatbubble-ellipses-outline"
      label={t("board.talk")}
      isIconOnly={isNarrow}
      onSelect={() => router.push("/talk")}
    />
  );
}

/**
 * The header of a lesson, round or worksheet: the learner's name, the layout menu and Talk.
 * `details` follow the name; `layout` and `onSelectLayout` go to `LayoutMenuButton`.
 */
export function ExerciseHeader({ details, layout, onSelectLayout, children, ...headerProps }) {
  const learner = useLearner();
  return (
    <ScreenHeader {...headerProps} subtitle={[learner.name, ...details].join(" · ")}>
      <LayoutMenuButton layout={layout} onSelect={onSelectLayout} />
      {children}
      <TalkButton />
    </ScreenHeader>
  );
}

/** A progress bar between the `leading` and `trailing` `KeyButton`s. */
export function ExerciseFooter({ accent, fraction, leading, trailing }) {
  return (
    <Bar edge="bottom" gap="xl">
      {leading}
      <ProgressBar
        accent={accent}
        fraction={fraction}
        label={t("board.progress")}
        style={{ flex: 1 }}
      />
      {trailing}
    </Bar>
  );
}
