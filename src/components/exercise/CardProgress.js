import { AppText } from "@/components/ui/AppText";
import { ProgressBar } from "@/components/ui/ProgressBar";

/** The status row of an `ExerciseCard` that has been started. */
export function CardProgress({ accent, fraction, text }) {
  return (
    <>
      <ProgressBar accent={accent} fraction={fraction} label={text} style={{ flex: 1 }} />
      <AppText variant="secondary">{text}</AppText>
    </>
  );
}
