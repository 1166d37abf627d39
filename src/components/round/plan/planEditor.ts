import type { RoundPlan } from '@/domain/roundPlan';

export interface PlanEditorProps {
  plan: RoundPlan;
  onChange: (changes: Partial<RoundPlan>) => void;
}
