import { useEffect } from "react";

import { QueryResult } from "@/components/ui/QueryResult";
import { CurrentVoiceCard } from "@/components/voices/CurrentVoiceCard";
import { PersonalVoiceCard } from "@/components/voices/PersonalVoiceCard";
import { PremiumVoicesCard } from "@/components/voices/PremiumVoicesCard";
import { SystemVoicesCard } from "@/components/voices/SystemVoicesCard";
import { createDefaultOption, createDeviceOption } from "@/components/voices/voiceOptions";
import { useAppStore, useStores } from "@/hooks/useApp";

function useVoicesQuery() {
  const { loadVoices } = useStores().voices.getState();
  const premiumVoices = useAppStore("voices", (state) => state.premiumVoices);
  const deviceVoices = useAppStore("voices", (state) => state.deviceVoices);
  const error = useAppStore("voices", (state) => state.loadError);
  useEffect(() => {
    loadVoices();
  }, [loadVoices]);
  const data = premiumVoices && deviceVoices && { premiumVoices, ...deviceVoices };
  return { data, error, reload: loadVoices };
}

function VoiceCards({ premiumVoices, systemVoices, personalVoices, personalVoiceStatus }) {
  const systemOptions = [createDefaultOption(), ...systemVoices.map(createDeviceOption)];
  const personalOptions = personalVoices.map(createDeviceOption);
  return (
    <>
      <CurrentVoiceCard
        deviceOptions={[...systemOptions, ...personalOptions]}
        premiumVoices={premiumVoices}
      />
      <PremiumVoicesCard voices={premiumVoices} />
      <SystemVoicesCard options={systemOptions} />
      <PersonalVoiceCard options={personalOptions} status={personalVoiceStatus} />
    </>
  );
}

export function VoiceSection() {
  const query = useVoicesQuery();
  return <QueryResult query={query}>{(voices) => <VoiceCards {...voices} />}</QueryResult>;
}
