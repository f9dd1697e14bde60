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

function LearnerChoices({ learners, selectedIds, onChange }) {
  if (learners.length === 0) return <AppText>{t("learners.copy.noOthers")}</AppText>;
  return (
    <Column gap="xs">
      {learners.map((learner) => {
        const isSelected = selectedIds.includes(learner.id);
        const otherIds = selectedIds.filter((id) => id !== learner.id);
        return (
          <ListRow
            key={learner.id}
            role="checkbox"
            label={learner.name}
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
 * @param {{ name: string, onCopy: (learnerIds: string[]) => Promise<void>, onClose: Function }} props
 */
export function CopyToLearnersSheet({ name, onCopy, onClose }) {
  const { learners } = useServices();
  const { showToast } = useToast();
  const owner = useLearner();
  const query = useQuery(learners.listLearners);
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
        {(allLearners) => (
          <LearnerChoices
            learners={allLearners.filter((learner) => learner.id !== owner.id)}
            selectedIds={selectedIds}
            onChange={setSelectedIds}
          />
        )}
      </QueryResult>
    </Sheet>
  );
}
