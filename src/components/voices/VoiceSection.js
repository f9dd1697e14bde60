import { useEffect } from "react";

import { QueryResult } from "@/components/ui/QueryResult";
import { useAppStore, useStores } from "@/hooks/useApp";

import { CurrentVoiceCard } from "./CurrentVoiceCard";
import { PersonalVoiceCard } from "./PersonalVoiceCard";
import { PremiumVoicesCard } from "./PremiumVoicesCard";
import { SystemVoicesCard } from "./SystemVoicesCard";
import { createDefaultOption, createDeviceOption } from "./voiceOptions";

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
