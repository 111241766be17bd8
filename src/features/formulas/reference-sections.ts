import { BODY_FORMULAS } from './body-formulas';
import { FICK_FORMULAS } from './fick-formulas';
import { FLOW_FORMULAS, SLOPE_FORMULAS } from './flow-formulas';
import type { Formula } from './formula';
import { PRESSURE_FORMULAS } from './pressure-formulas';

export interface ReferenceSection {
  title: string;
  formulas: Formula[];
}

export const REFERENCE_SECTIONS: ReferenceSection[] = [
  { title: 'Body size', formulas: Object.values(BODY_FORMULAS) },
  { title: 'Pressures', formulas: Object.values(PRESSURE_FORMULAS) },
  { title: 'Flow and resistance', formulas: Object.values(FLOW_FORMULAS) },
  { title: 'Fick method', formulas: Object.values(FICK_FORMULAS) },
  { title: 'Exercise slopes', formulas: Object.values(SLOPE_FORMULAS) },
];
