import { useState } from "react";

import { AppText } from "@/components/ui/AppText";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Column } from "@/components/ui/Flex";
import { ListRow } from "@/components/ui/ListRow";
import { QueryResult } from "@/components/ui/QueryResult";
import { Sheet } from "@/components/ui/Sheet";
import { useAction } from "@/hooks/useAction";
import { useLearner, useServices, useToast } from "@/hooks/useApp";
import { useQuery } from "@/hooks/useQuery";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

import { Avatar } from "./Avatar";

/** Selects the learners who have no such item yet, so that nobody gets a second copy unasked. */
function SelectAllRow({ learners, selectedIds, onChange }) {
  const targetIds = learners.filter(({ hasItem }) => !hasItem).map(({ id }) => id);
  if (targetIds.length < 2) return null;
  const isSelected = targetIds.every((id) => selectedIds.includes(id));
  const isEveryone = targetIds.length === learners.length;
  return (
    <ListRow
      role="checkbox"
      label={t(isEveryone ? "learners.copy.everyone" : "learners.copy.everyoneWithout")}
      trailingIcon={isSelected ? "checkbox" : "square-outline"}
      isSelected={isSelected}
      onPress={() => onChange(isSelected ? [] : [...new Set([...selectedIds, ...targetIds])])}
    />
  );
}

function LearnerChoices({ learners, selectedIds, onChange }) {
  if (learners.length === 0) return <AppText>{t("learners.copy.noOthers")}</AppText>;
  return (
    <Column gap="xs">
      <SelectAllRow learners={learners} selectedIds={selectedIds} onChange={onChange} />
      {learners.map((learner) => {
        const isSelected = selectedIds.includes(learner.id);
        const otherIds = selectedIds.filter((id) => id !== learner.id);
        return (
          <ListRow
            key={learner.id}
            role="checkbox"
            label={learner.name}
            description={learner.hasItem ? t("learners.copy.hasItem") : undefined}
            leading={<Avatar learner={learner} size={36} />}
            trailingIcon={isSelected ? "checkbox" : "square-outline"}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? otherIds : [...otherIds, learner.id])}
          />
        );
      })}
    </Column>
  );
}

/**
 * Asks which other learners get a copy of the item called `name`.
 * @param {object} props
 * @param {"boards" | "lessons" | "practice" | "worksheets"} props.kind
 * @param {(learnerIds: string[]) => Promise<void>} props.onCopy
 */
export function CopyToLearnersSheet({ kind, name, onCopy, onClose }) {
  const { learners } = useServices();
  const { showToast } = useToast();
  const owner = useLearner();
  const query = useQuery(() => learners.listCopyTargets(owner.id, { kind, name }));
  const [selectedIds, setSelectedIds] = useState([]);
  const [error, setError] = useState(null);

  const [copyItem, isCopying] = useAction(async () => {
    await onCopy(selectedIds);
    showToast(t("learners.copy.done", { count: selectedIds.length }));
    onClose();
  }, setError);

  const actions = (
    <>
      <Button label={t("common.cancel")} onPress={onClose} />
      <Button
        variant="primary"
        label={t("learners.copy.confirm")}
        isBusy={isCopying}
        isDisabled={selectedIds.length === 0}
        onPress={copyItem}
      />
    </>
  );
  return (
    <Sheet title={t("learners.copy.title", { name })} onClose={onClose} actions={actions}>
      {error && <Banner accent="danger" text={getErrorText(error, "common.errors.saveFailed")} />}
      <QueryResult query={query}>
        {(targets) => (
          <LearnerChoices learners={targets} selectedIds={selectedIds} onChange={setSelectedIds} />
        )}
      </QueryResult>
    </Sheet>
  );
}
