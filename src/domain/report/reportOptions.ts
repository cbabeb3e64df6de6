import type { WeightUnit } from '../drone/weight';

export interface ReportOptions {
  includesSoftware: boolean;
  includesNotes: boolean;
  includesLogbook: boolean;
  weightUnit: WeightUnit;
}
