import { useRouter } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";

import { LearnerFileReview } from "@/components/transfer/LearnerFileReview";
import { TransferProgress } from "@/components/transfer/TransferProgress";
import { Banner } from "@/components/ui/Banner";
import { Bar } from "@/components/ui/Bar";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen, ScrollBody } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useGoBack } from "@/hooks/useGoBack";
import { useLearnerImport } from "@/hooks/useLearnerImport";
import { t } from "@/i18n";
import { getErrorText } from "@/i18n/errorText";
import { ARCHIVE_ERROR_KEYS } from "@/services/archive/zipReader";

function describeChoice(error) {
  if (!error) {
    const title = t("transfer.import.chooseTitle");
    return { icon: "download", title, text: t("transfer.import.chooseText") };
  }
  const appearance = { icon: "alert-circle", accent: "danger" };
  const errorText = getErrorText(error, "transfer.errors.importFailed");
  if (error.translationKey === ARCHIVE_ERROR_KEYS.unreadable) {
    return { ...appearance, title: errorText, text: t("transfer.import.unreadableText") };
  }
  return { ...appearance, title: t("transfer.import.failedTitle"), text: errorText };
}

function ChooseStep({ error, onChooseFile }) {
  const label = t(error ? "transfer.import.chooseAnother" : "transfer.import.choose");
  return (
    <EmptyState {...describeChoice(error)}>
      <Button variant="primary" icon="folder-open-outline" label={label} onPress={onChooseFile} />
    </EmptyState>
  );
}

function ProgressStep({ learnerFile, progress }) {
  const label = learnerFile
    ? t("transfer.import.adding", { name: learnerFile.availableName })
    : t("transfer.import.checking");
  return (
    <ScrollBody maxWidth={520} contentStyle={{ justifyContent: "center" }}>
      <Card>
        <TransferProgress label={label} fraction={progress} />
      </Card>
    </ScrollBody>
  );
}

function ReviewStep({ learnerFile, error }) {
  return (
    <ScrollBody tabIndex={0}>
      {error && (
        <Banner accent="danger" text={getErrorText(error, "transfer.errors.importFailed")} />
      )}
      <LearnerFileReview learnerFile={learnerFile} />
    </ScrollBody>
  );
}

function DoneStep({ learner, onChooseFile }) {
  const router = useRouter();
  return (
    <EmptyState
      icon="checkmark"
      accent="success"
      title={t("transfer.import.doneTitle", { name: learner.name })}
      text={t("transfer.import.doneText")}
    >
      <Button
        variant="primary"
        label={t("learners.picker.goTo")}
        onPress={() => router.dismissTo("/")}
      />
      <Button label={t("transfer.import.another")} onPress={onChooseFile} />
    </EmptyState>
  );
}

const STEP_COMPONENTS = {
  choose: ChooseStep,
  checking: ProgressStep,
  review: ReviewStep,
  adding: ProgressStep,
  done: DoneStep,
};

export default function ImportLearnerScreen() {
  const goBack = useGoBack("/");
  const { state, chooseFile, addLearner } = useLearnerImport();
  const Step = STEP_COMPONENTS[state.step];
  // Leaving now would hide the outcome.
  usePreventRemove(state.step === "adding", () => undefined);

  const header = (
    <ScreenHeader icon="download" title={t("transfer.import.title")} onBack={goBack} />
  );
  const footer = state.step === "review" && (
    <Bar edge="bottom" isActionBar>
      <Button label={t("common.cancel")} onPress={goBack} />
      <Button
        variant="primary"
        icon="checkmark"
        label={t("transfer.import.confirm")}
        onPress={addLearner}
      />
    </Bar>
  );
  return (
    <Screen header={header} footer={footer}>
      <Step {...state} onChooseFile={chooseFile} />
    </Screen>
  );
}
