import { createStore } from "zustand/vanilla";

import { isSingleCharacter } from "@/domain/message";
import {
  advanceScan,
  FIRST_SCAN_POSITION,
  getScanDelayMs,
  getScannedItems,
  groupIntoScanRows,
  selectInScan,
} from "@/domain/scanning";
import { t } from "@/i18n";

import { isLearnerScopeActive } from "./keyScope";

// The first cue after a selection waits this long, so that the selected key is heard first.
const CUE_DELAY_AFTER_SELECTION_MS = 600;

function listScanRows(scope) {
  const items = scope.listTargets().map((target) => ({ ...target, rect: target.getRect() }));
  return groupIntoScanRows(items.filter(({ rect }) => rect?.width > 0));
}

function getCueText(items) {
  const [{ label, scanGroup }] = items;
  const isNamedGroup = items.length > 1 && scanGroup && scanGroup !== "cells";
  return isNamedGroup ? t(`access.groups.${scanGroup}`) : label;
}

/** Row-column scanning of the active scope, for as long as the learner's `scanMode` is on. */
export function createScannerStore({ speech }, { session, keyInput, toast }) {
  const getSettings = () => session.getState().settings;
  const isAutomatic = () => getSettings().scanMode === "one_switch";
  const timers = {};
  let scope = null;
  let unsubscribeFromScope = null;
  let position = FIRST_SCAN_POSITION;
  let hintedLearnerId = null;

  function restartTimer(name, callback, delayMs) {
    clearTimeout(timers[name]);
    timers[name] = setTimeout(callback, delayMs);
  }

  const clearTimers = () => Object.values(timers).forEach((timer) => clearTimeout(timer));
  const listScannedItems = () => getScannedItems(position, listScanRows(scope));
  const showOutline = () =>
    store.setState({ scannedKeyIds: listScannedItems().map(({ id }) => id) });

  function speakCue() {
    const items = listScannedItems();
    if (items.length === 0) return;
    const text = getCueText(items);
    if (isSingleCharacter(text)) speech.speakCharacter(text);
    else speech.speakFeedback(text);
  }

  function moveTo(nextPosition, cueDelayMs = 0) {
    const { scanIntervalMs, scanSpeaksCues } = getSettings();
    position = nextPosition;
    clearTimers();
    showOutline();
    if (position.isPaused) return toast.getState().showToast(t("access.paused"), { tone: "info" });
    if (scanSpeaksCues) restartTimer("cue", speakCue, cueDelayMs);
    if (isAutomatic()) restartTimer("step", stepScan, getScanDelayMs(position, scanIntervalMs));
  }

  function stepScan() {
    if (scope) moveTo(advanceScan(position, listScanRows(scope), { isAutomatic: isAutomatic() }));
  }

  function selectScanned() {
    if (!scope) return;
    const result = selectInScan(position, listScanRows(scope));
    moveTo(result.position, result.selectedItem ? CUE_DELAY_AFTER_SELECTION_MS : 0);
    if (result.selectedItem) keyInput.getState().activateTarget(result.selectedItem);
  }

  function showAdultHintOnce() {
    const { learner } = session.getState();
    if (learner.id === hintedLearnerId) return;
    hintedLearnerId = learner.id;
    toast.getState().showToast(t("access.holdButtonsHint"), { tone: "info" });
  }

  function followActiveScope() {
    const { scopes } = keyInput.getState();
    const { scanMode, scanUsesScreen } = getSettings();
    const nextScope = scanMode !== "off" && isLearnerScopeActive(scopes) ? scopes.at(-1) : null;
    if (nextScope === scope) return;

    unsubscribeFromScope?.();
    clearTimers();
    scope = nextScope;
    unsubscribeFromScope = scope?.subscribe(() => restartTimer("outline", showOutline, 0));
    store.setState({ scannedKeyIds: [], isScreenSwitchActive: Boolean(scope) && scanUsesScreen });
    if (!scope) return;
    position = FIRST_SCAN_POSITION;
    // The scope activates before its views are laid out.
    restartTimer("step", () => moveTo(FIRST_SCAN_POSITION), 0);
    if (scanUsesScreen) showAdultHintOnce();
  }

  const selectSwitch = { id: "switch-select", isSwitch: true, onSelect: selectScanned };
  const stepSwitch = { id: "switch-step", isSwitch: true, onSelect: stepScan };

  const store = createStore(() => ({
    scannedKeyIds: [],
    isScreenSwitchActive: false,
    isScanning: () => scope !== null,

    /**
     * With two switches the first steps and the second selects; with one, both select.
     * @returns {import("./keyScope").KeyTarget}
     */
    getSwitchTarget: ({ isFirst }) => (isFirst && !isAutomatic() ? stepSwitch : selectSwitch),
  }));

  keyInput.subscribe(followActiveScope);
  session.subscribe(followActiveScope);
  return store;
}
