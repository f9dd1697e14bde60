import { useRouter } from "expo-router";

import { CardGrid } from "@/components/ui/CardGrid";

import { AttemptCard } from "./AttemptCard";

const MAX_WIDTH = 820;

/** Attempts that open their answers. `describeAttempt` returns a card's `{ title, details }`. */
export function AttemptList({ attempts, describeAttempt, header }) {
  const router = useRouter();
  return (
    <CardGrid
      sections={[{ items: attempts }]}
      maxWidth={MAX_WIDTH}
      minCardWidth={MAX_WIDTH}
      ListHeaderComponent={header}
      renderItem={(attempt) => (
        <AttemptCard
          hasChevron
          attempt={attempt}
          {...describeAttempt(attempt)}
          onPress={() => router.push(`/attempt/${attempt.id}`)}
        />
      )}
    />
  );
}
