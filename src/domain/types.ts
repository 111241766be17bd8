import type { ReadingKey } from './parameters';

/** An ISO 8601 date and time, such as `2027-01-11T08:12:00.000Z`. */
export type Timestamp = string;

/** A date without a time zone, such as `1954-03-15`. */
export type CalendarDate = string;

export const STAGE_TYPES = ['rest', 'legsUp', 'exercise', 'other'] as const;
export const RULE_KINDS = ['lower', 'upper', 'range', 'pcwpSpecial'] as const;

export type StageType = (typeof STAGE_TYPES)[number];
export type RuleKind = (typeof RULE_KINDS)[number];
export type Sex = 'male' | 'female';
export type WeightUnit = 'kg' | 'lb';
export type HeightUnit = 'cm' | 'in';
export type CoMethod = 'thermo' | 'fick';
export type StampKey = 'rap' | 'pas' | 'pcwp';

export interface Timer {
  state: 'idle' | 'running' | 'paused' | 'stopped';
  startedAt: Timestamp | null;
  stoppedAt: Timestamp | null;
  countdownStartedAt: Timestamp | null;
  pausedRemainingMs: number | null;
}

export interface LoadChange {
  changedAt: Timestamp;
  /** Null if the timer was started before a load was entered. */
  wattLoad: number | null;
}

export interface Vitals {
  sbp: number | null;
  dbp: number | null;
  hr: number | null;
  spo2: number | null;
}

export interface FickInputs {
  hb: number | null;
  saO2: number | null;
  svO2: number | null;
  paO2: number | null;
  pvO2: number | null;
  hrFick: number | null;
  vo2Measured: number | null;
  isRestingVo2Allowed: boolean;
}

export interface Stage {
  uid: string;
  type: StageType;
  label: string;
  vitals: Vitals;
  rap: number | null;
  spap: number | null;
  dpap: number | null;
  mpapMeasured: number | null;
  pcwp: number | null;
  vHigh: number | null;
  vLow: number | null;
  largeVWaves: boolean;
  stamps: Record<StampKey, Timestamp | null>;
  coMethod: CoMethod;
  coThermo: number | null;
  fick: FickInputs;
  timer: Timer;
  wattLoad: number | null;
  loadChanges: LoadChange[];
}

export interface ThresholdRule {
  parameter: ReadingKey;
  kind: RuleKind;
  min: number | null;
  max: number | null;
  /** An empty list means every stage type. */
  stageTypes: StageType[];
}

export interface ThresholdSet {
  id: string;
  name: string;
  studyParams: string;
  rules: ThresholdRule[];
}

export interface BodySize {
  weightValue: number | null;
  weightUnit: WeightUnit;
  heightValue: number | null;
  heightUnit: HeightUnit;
}

/** The fields of the Patient / Basic Data screen. */
export interface BasicData extends BodySize {
  id: string;
  institution: string;
  dob: CalendarDate | null;
  sex: Sex | null;
  onTableAt: Timestamp | null;
}

export interface Patient extends BasicData {
  schemaVersion: number;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  /** The IANA name of the zone in which stamps and age are read. */
  timeZone: string;
  thresholdSetId: string;
  /** Null only between parsing a file that has no copy of its set and opening it. */
  thresholdSet: ThresholdSet | null;
  stages: Stage[];
}

export interface Settings {
  clockOffsetMs: number;
  disclaimerAccepted: boolean;
  activeThresholdSetId: string;
}
