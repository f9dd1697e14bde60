import { MenuSheet } from "@/components/ui/MenuSheet";
import { QueryResult } from "@/components/ui/QueryResult";
import { useServices } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";

import { Avatar } from "./Avatar";

/** A sheet that lists every learner, and calls `onSelect(learnerId)` with the chosen one. */
export function LearnerMenu({ title, selectedId, onSelect, onClose }) {
  const { learners } = useServices();
  const query = useQuery(learners.listLearners);
  const items = (query.data ?? []).map((learner) => ({
    id: learner.id,
    role: "radio",
    label: learner.name,
    leading: <Avatar learner={learner} size={36} />,
    isSelected: learner.id === selectedId,
    onPress: () => onSelect(learner.id),
  }));
  return (
    <MenuSheet title={title} items={items} onClose={onClose}>
      <QueryResult query={query}>{() => null}</QueryResult>
    </MenuSheet>
  );
}
