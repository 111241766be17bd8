import { getRuleBounds } from './threshold-rules';
import type { ThresholdRule, ThresholdSet } from './types';

export interface PreinstalledSet {
  thresholdSet: ThresholdSet;
  shortSource: string;
  source: string;
}

const RESPONDER_HF: PreinstalledSet = {
  shortSource: 'NCT05425459',
  source: 'ClinicalTrials.gov NCT05425459, record of 22 Jun 2025.',
  thresholdSet: {
    id: 'responder-hf',
    name: 'RESPONDER-HF',
    studyParams: 'Rest: RAP ≤ 14, CI ≥ 2.0\nExercise: PCWP ≥ 25, gradient ≥ 5, PVR < 1.75',
    rules: [
      { parameter: 'rap', kind: 'upper', min: null, max: 14, stageTypes: ['rest'] },
      { parameter: 'cardiacIndex', kind: 'lower', min: 2, max: null, stageTypes: ['rest'] },
      { parameter: 'pcwp', kind: 'pcwpSpecial', min: 25, max: null, stageTypes: ['exercise'] },
      { parameter: 'pcwpRapGradient', kind: 'lower', min: 5, max: null, stageTypes: ['exercise'] },
      { parameter: 'pvr', kind: 'upper', min: null, max: 1.7, stageTypes: ['exercise'] },
    ],
  },
};

const ALLAY_HF: PreinstalledSet = {
  shortSource: 'NCT05685303',
  source:
    'ClinicalTrials.gov NCT05685303, record of 23 Oct 2025. The record gives the 25 mmHg limit for left atrial pressure.',
  thresholdSet: {
    id: 'allay-hf',
    name: 'ALLAY-HF',
    studyParams: 'Exercise: PCWP ≥ 25, PVR < 1.8',
    rules: [
      { parameter: 'pcwp', kind: 'pcwpSpecial', min: 25, max: null, stageTypes: ['exercise'] },
      { parameter: 'pvr', kind: 'upper', min: null, max: 1.7, stageTypes: ['exercise'] },
    ],
  },
};

const ESC_ERS_2022: PreinstalledSet = {
  shortSource: 'Guideline limits',
  source: 'Humbert M et al. Eur Heart J 2022;43:3618–3731. For cases outside a study.',
  thresholdSet: {
    id: 'esc-ers-2022',
    name: 'ESC/ERS 2022',
    studyParams: 'Rest: mPAP ≤ 20, PCWP ≤ 15, PVR ≤ 2.0\nExercise: mPAP/CO slope ≤ 3.0',
    rules: [
      { parameter: 'mpap', kind: 'upper', min: null, max: 20, stageTypes: ['rest'] },
      { parameter: 'pcwp', kind: 'upper', min: null, max: 15, stageTypes: ['rest'] },
      { parameter: 'pvr', kind: 'upper', min: null, max: 2, stageTypes: ['rest'] },
      { parameter: 'mpapCoSlope', kind: 'upper', min: null, max: 3, stageTypes: ['exercise'] },
    ],
  },
};

const PREINSTALLED_SETS = [RESPONDER_HF, ALLAY_HF, ESC_ERS_2022];

export const DEFAULT_THRESHOLD_SET = RESPONDER_HF.thresholdSet;
export const DEFAULT_THRESHOLD_SETS = PREINSTALLED_SETS.map(({ thresholdSet }) => thresholdSet);

export function findPreinstalledSet(setId: string): PreinstalledSet | undefined {
  return PREINSTALLED_SETS.find(({ thresholdSet }) => thresholdSet.id === setId);
}

/** Serializes `rules` independently of key order, stage type order and unused bounds. */
function serializeRules(rules: readonly ThresholdRule[]): string {
  return JSON.stringify(
    rules.map((rule) => [
      rule.parameter,
      rule.kind,
      getRuleBounds(rule),
      [...rule.stageTypes].sort(),
    ]),
  );
}

export function areRulesEqual(
  first: readonly ThresholdRule[],
  second: readonly ThresholdRule[],
): boolean {
  return serializeRules(first) === serializeRules(second);
}

export function areSetsEqual(first: ThresholdSet, second: ThresholdSet): boolean {
  return (
    first.id === second.id &&
    first.name === second.name &&
    first.studyParams === second.studyParams &&
    areRulesEqual(first.rules, second.rules)
  );
}

/** Returns true for a preinstalled set that differs from its published definition. */
export function isSetEdited(thresholdSet: ThresholdSet): boolean {
  const preinstalledSet = findPreinstalledSet(thresholdSet.id);
  return preinstalledSet !== undefined && !areSetsEqual(thresholdSet, preinstalledSet.thresholdSet);
}

export function getSetDisplayName(thresholdSet: ThresholdSet): string {
  return isSetEdited(thresholdSet) ? `${thresholdSet.name} (edited)` : thresholdSet.name;
}
