import { useState } from "react";

import { ProfileFields } from "@/components/learners/ProfileFields";
import { SectionCard } from "@/components/ui/Card";
import { useAppStore, useLearner, useServices, useToast } from "@/hooks/useApp";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

/** Like every setting, a change is stored at once; an invalid name stays in its field with the reason. */
export function ProfileSection() {
  const { photos } = useServices();
  const learner = useLearner();
  const updateLearner = useAppStore("session", (session) => session.updateLearner);
  const { showSaveError } = useToast();
  const [name, setName] = useState(learner.name);
  const [nameError, setNameError] = useState(null);

  function changeName(nextName) {
    setName(nextName);
    return updateLearner({ name: nextName }).then(
      () => setNameError(null),
      (error) => setNameError(getErrorText(error, "common.errors.saveFailed")),
    );
  }

  const changeProfile = (changes) =>
    "name" in changes ? changeName(changes.name) : updateLearner(changes).catch(showSaveError);

  return (
    <SectionCard title={t("settings.sections.profile")}>
      <ProfileFields
        profile={{ ...learner, name }}
        nameError={nameError}
        onChange={changeProfile}
        onAddPhoto={photos.addPhoto}
      />
    </SectionCard>
  );
}
