import { Button } from "@/components/ui/Button";
import { SectionCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { ADULT_HELP_LEVELS } from "@/domain/grading/scoring";
import { t } from "@/i18n";
import { formatAdultHelp } from "@/i18n/attemptText";

/** What stands below an attempt's answers: the adult help given, and Void. */
export function AttemptRecord({ attempt, actions }) {
  const title = t("grading.adultHelp.title");
  const options = [null, ...ADULT_HELP_LEVELS].map((value) => ({
    value,
    label: formatAdultHelp(value),
  }));
  return (
    <Column>
      <SectionCard title={title} description={t("grading.adultHelp.description")}>
        <SegmentedControl
          label={title}
          options={options}
          value={attempt.adultHelp}
          onChange={actions.setAdultHelp}
        />
      </SectionCard>
      <Row>
        <Button
          variant="plain"
          accent="danger"
          icon="ban-outline"
          label={t("grading.marking.void")}
          onPress={() => actions.setVoided(true)}
        />
      </Row>
    </Column>
  );
}
