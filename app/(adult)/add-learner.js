import { useRouter } from "expo-router";
import { useState } from "react";

import { ProfileFields } from "@/components/learners/ProfileFields";
import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Screen, ScrollBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { UnsavedChangesGuard, useLeaveAfterSave } from "@/components/ui/UnsavedChangesGuard";
import { useAction } from "@/hooks/useAction";
import { useServices, useStores } from "@/hooks/useApp";
import { useNewProfile } from "@/hooks/useNewProfile";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";

export default function AddLearnerScreen() {
  const router = useRouter();
  const { learners } = useServices();
  const { session } = useStores();
  const { profile, setProfile, addPhoto } = useNewProfile();
  const [errorText, setErrorText] = useState(null);
  const [isLeaving, openBoard] = useLeaveAfterSave(() => router.replace("/board"));

  const [addLearner, isSaving] = useAction(
    async () => {
      const learner = await learners.createLearner(profile);
      await session.getState().openLearner(learner.id);
      openBoard();
    },
    (error) => setErrorText(getErrorText(error, "common.errors.saveFailed")),
  );

  function changeProfile(changes) {
    setProfile((current) => ({ ...current, ...changes }));
    setErrorText(null);
  }

  const header = <ScreenHeader icon="person-add" title={t("learners.add")} />;
  const footer = (
    <Bar edge="bottom" isActionBar>
      <Button
        variant="primary"
        icon="checkmark"
        label={t("learners.form.save")}
        isBusy={isSaving}
        onPress={addLearner}
      />
    </Bar>
  );
  const hasChanges = profile.name.trim() !== "" || profile.avatarUri !== null;
  return (
    <Screen header={header} footer={footer}>
      <ScrollBody>
        <Card>
          <ProfileFields
            profile={profile}
            nameError={errorText}
            onChange={changeProfile}
            onAddPhoto={addPhoto}
            nameFieldProps={{ autoFocus: true, onSubmitEditing: addLearner }}
          />
        </Card>
      </ScrollBody>
      <UnsavedChangesGuard hasChanges={hasChanges && !isLeaving} />
    </Screen>
  );
}
