import { useRouter } from "expo-router";

import { TopicList } from "@/components/about/TopicList";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card, SectionCard } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Logo } from "@/components/ui/Logo";
import { useServices } from "@/hooks/useApp";
import { t } from "@/i18n";

const PRIVACY_ICONS = {
  storage: "tablet-portrait-outline",
  internet: "globe-outline",
  backup: "cloud-offline-outline",
  permissions: "mic-off-outline",
  sharedTablet: "people-outline",
};
const PLATFORM_ICONS = { ios: "logo-apple", android: "logo-android" };
const CREDIT_ICONS = {
  font: "text-outline",
  icons: "shapes-outline",
  voices: "volume-high-outline",
  prediction: "chatbubble-ellipses-outline",
  documents: "scan-outline",
  content: "book-outline",
};

export function AboutSection() {
  const router = useRouter();
  const { appVersion } = useServices().adapters.system;
  const licensesButton = (
    <Button
      label={t("about.licenses.title")}
      trailingIcon="chevron-forward"
      onPress={() => router.push("/licenses")}
    />
  );
  return (
    <>
      <Card>
        <Row>
          <Logo size={52} />
          <Column fills gap={null}>
            <AppText variant="heading" role="heading">
              {t("common.appName")}
            </AppText>
            <AppText variant="secondary">{t("about.version", { version: appVersion })}</AppText>
          </Column>
        </Row>
        <AppText>{t("about.purpose")}</AppText>
      </Card>
      <SectionCard title={t("about.privacy.title")}>
        <TopicList textKey="about.privacy" iconsByTopic={PRIVACY_ICONS} />
      </SectionCard>
      <SectionCard title={t("about.stayInApp.title")}>
        <TopicList textKey="about.stayInApp" iconsByTopic={PLATFORM_ICONS} />
      </SectionCard>
      <SectionCard title={t("about.credits.title")} trailing={licensesButton}>
        <TopicList textKey="about.credits" iconsByTopic={CREDIT_ICONS} />
      </SectionCard>
    </>
  );
}
