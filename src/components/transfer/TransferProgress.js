import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Flex";
import { ProgressBar } from "@/components/ui/ProgressBar";

export function TransferProgress({ label, fraction }) {
  return (
    <Column gap="sm">
      <AppText variant="strong" aria-live="polite">
        {label}
      </AppText>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}
