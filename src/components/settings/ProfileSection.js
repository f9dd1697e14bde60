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
  const [originalName] = useState(learner.name);
  const [name, setName] = useState(learner.name);
  const [nameError, setNameError] = useState(null);

  async function changeName(nextName) {
    setName(nextName);
    try {
      await updateLearner({ name: nextName });
      setNameError(null);
    } catch (error) {
      setNameError(getErrorText(error, "common.errors.saveFailed"));
      // The stored name is what the field held one key earlier, such as "Noo" for a taken "Noor".
      await updateLearner({ name: originalName }).catch(showSaveError);
    }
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
