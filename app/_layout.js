import { Stack } from "expo-router";

import { AppShell } from "@/components/shell/AppShell";
import { STACK_OPTIONS } from "@/components/shell/stackOptions";

export default function RootLayout() {
  return (
    <AppShell>
      <Stack screenOptions={STACK_OPTIONS} />
    </AppShell>
  );
}
