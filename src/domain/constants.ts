/** Clinical coefficients. Increment `CONSTANTS_VERSION` with every change: reports print it. */
export const CONSTANTS_VERSION = 1;

export const KG_PER_LB = 0.45359237;
export const CM_PER_IN = 2.54;

/** Mosteller 1987. */
export const SQUARE_ROOT_BSA_DIVISOR = 3600;

/** Du Bois and Du Bois 1916. */
export const POWER_LAW_BSA = { factor: 0.007184, weightExponent: 0.425, heightExponent: 0.725 };

/** Bergstra 1995: VO₂ = bsaFactor × BSA − logAgeFactor × ln(age) + intercept, in mL/min. */
export const VO2_ESTIMATE = {
  bsaFactor: 157.3,
  logAgeFactor: 10.5,
  intercept: { male: 14.8, female: 4.8 },
  minAgeYears: 1,
};

/** mL of O₂ per g of haemoglobin (Dijkhuizen 1977). */
export const HB_OXYGEN_CAPACITY = 1.36;

/** mL of dissolved O₂ per dL per mmHg. */
export const OXYGEN_SOLUBILITY = 0.0031;

export const DL_PER_L = 10;
export const ML_PER_L = 1000;

/** In L/min. A higher Fick result indicates a sampling error. */
export const MAX_CARDIAC_OUTPUT = 40;

/** In L/min. A smaller rise in CO makes a slope unstable. */
export const MIN_SLOPE_CO_RISE = 0.5;
