import {
  useContext,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';

import { hasValuesAtLoad, setWattLoad, splitStageAtLoad } from '@/domain/load-change';
import { validateNumberInput } from '@/domain/number-input';
import { INPUT_PARAMETERS } from '@/domain/parameters';
import { findStage } from '@/domain/patient';
import { hasMeasurements, setStageInput } from '@/domain/stage';
import type { Stage } from '@/domain/types';
import { type CommitTypedLoad, CommitTypedLoadContext } from '@/features/stage/typed-load';
import { useStage, useStageUid } from '@/features/stage/use-stage';
import { getOpenPatient, useAppState } from '@/state/hooks';
import { useSheets } from '@/ui/sheets';

import { askWhichLoad } from './load-change-question';

export const LOAD_RANGE = INPUT_PARAMETERS.wattLoad;

export interface LoadEditor {
  /** The draft if there is one, and otherwise the stored load. */
  text: string;
  changeText(text: string): void;
  /** Applies the typed load, if any. Refused text stays in the field and changes nothing. */
  commitText: CommitTypedLoad;
  stepLoad(deltaWatts: number): void;
}

/** Emptying the field clears the load only while nothing was measured or timed at it. */
function clearUnusedLoad(stage: Stage): Stage {
  const isUnused = stage.timer.state === 'idle' && !hasMeasurements(stage);
  return isUnused ? setStageInput(stage, 'wattLoad', null) : stage;
}

/** A new load is a draft until editing ends and any question about the values is answered. */
export function useLoadEditor(): LoadEditor {
  const appState = useAppState();
  const { session, services, getSyncedMs } = appState;
  const sheets = useSheets();
  const stageUid = useStageUid();
  const storedLoad = useStage((stage) => stage.wattLoad);
  const [draftText, setDraftText] = useState<string | null>(null);
  /** A ref, because a tap and the blur that it causes both commit before the next render. */
  const uncommittedTextRef = useRef<string | null>(null);

  async function changeLoad(wattLoad: number): Promise<void> {
    const patient = getOpenPatient(appState);
    const stage = patient && findStage(patient, stageUid);
    const request = { stageUid, wattLoad, requestedAtMs: getSyncedMs() };
    let answer: Awaited<ReturnType<typeof askWhichLoad>> = 'nextLoad';
    if (stage && hasValuesAtLoad(stage) && stage.wattLoad !== wattLoad) {
      setDraftText(String(wattLoad));
      answer = await askWhichLoad(sheets, patient, stage, wattLoad);
    }
    setDraftText(null);
    if (answer === 'nextLoad') {
      session.editStage(stageUid, (current) =>
        setWattLoad(current, wattLoad, request.requestedAtMs),
      );
    } else if (answer === 'previousLoad') {
      const newStageUid = services.createUid();
      session.editPatient((current) => splitStageAtLoad(current, request, newStageUid));
    }
  }

  async function commitText(): Promise<void> {
    const typedText = uncommittedTextRef.current;
    if (typedText === null) return;
    uncommittedTextRef.current = null;
    const { value, errorMessage } = validateNumberInput(typedText, LOAD_RANGE);
    if (value !== null) {
      await changeLoad(value);
    } else if (errorMessage === null) {
      setDraftText(null);
      session.editStage(stageUid, clearUnusedLoad);
    }
  }

  useImperativeHandle(useContext(CommitTypedLoadContext), () => commitText);

  // Editing also ends without a blur event: on another tab or screen, and in the background.
  const commitLatestText = useEffectEvent(commitText);
  useEffect(() => {
    const removeListener = services.appLifecycle.addStatusListener((status) => {
      if (status === 'background') void commitLatestText();
    });
    return () => {
      removeListener();
      void commitLatestText();
    };
  }, [services]);

  const text = draftText ?? String(storedLoad ?? '');
  return {
    text,
    commitText,
    changeText(typedText) {
      uncommittedTextRef.current = typedText;
      setDraftText(typedText);
    },
    stepLoad(deltaWatts) {
      uncommittedTextRef.current = null;
      services.feedback.playSelectionHaptic();
      const shownLoad = validateNumberInput(text, LOAD_RANGE).value ?? storedLoad ?? 0;
      void changeLoad(Math.min(LOAD_RANGE.max, Math.max(LOAD_RANGE.min, shownLoad + deltaWatts)));
    },
  };
}
