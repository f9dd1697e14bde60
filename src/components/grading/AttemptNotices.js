import { useState } from "react";

import { FullTextSheet } from "@/components/spelling/FullTextSheet";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Column, Row } from "@/components/ui/Flex";
import { isMatchingAnswer } from "@/domain/grading/answerMatch";
import { getAttemptStatus } from "@/domain/grading/scoring";
import { t } from "@/i18n";

function UnfinishedBanner({ onSubmit }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const label = t("grading.marking.submitUnfinished");
  return (
    <>
      <Banner
        icon="hourglass-outline"
        text={t("grading.marking.unfinishedText")}
        action={{ label, onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t("grading.marking.confirmSubmitTitle")}
          text={t("grading.marking.confirmSubmitText")}
          confirmLabel={t("grading.runner.submit.graded")}
          onConfirm={() => {
            setIsConfirming(false);
            onSubmit();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function PassageButton({ title, passage }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        icon="book-outline"
        label={t("grading.marking.showPassage")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FullTextSheet title={title} passage={passage} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** It stays in place, disabled, once its matches are marked, so that the answers do not move. */
function AcceptMatchesButton({ answers, onAccept }) {
  const matches = answers.filter(isMatchingAnswer);
  const unmarkedIds = matches.filter(({ mark }) => mark === null).map(({ id }) => id);
  const [wasOffered] = useState(unmarkedIds.length > 0);
  if (!wasOffered) return null;
  return (
    <Button
      icon="checkmark-done"
      accent="success"
      label={t("grading.marking.acceptMatches", { count: unmarkedIds.length })}
      isDisabled={unmarkedIds.length === 0}
      onPress={() => onAccept(unmarkedIds)}
    />
  );
}

/** What stands above an attempt's answers: its status, its passage and the suggested marks. */
export function AttemptNotices({ attempt, canMark, actions }) {
  const status = getAttemptStatus(attempt);
  return (
    <Column>
      {attempt.mode === "practice" && (
        <Banner
          accent="practice"
          icon="information-circle-outline"
          text={t("grading.marking.practiceText")}
        />
      )}
      {status === "in_progress" && <UnfinishedBanner onSubmit={actions.submitUnfinished} />}
      {status === "voided" && (
        <Banner
          icon="ban-outline"
          text={t("grading.marking.voidedText")}
          action={{ label: t("grading.marking.restore"), onPress: () => actions.setVoided(false) }}
        />
      )}
      <Row wraps gap="sm">
        {canMark && (
          <AcceptMatchesButton
            answers={attempt.answers}
            onAccept={(answerIds) => actions.setMarks(answerIds, "correct")}
          />
        )}
        {attempt.passage && <PassageButton title={attempt.title} passage={attempt.passage} />}
      </Row>
    </Column>
  );
}
