import type { ImportSession } from '../../domain/importing/importSession';
import type { ImportFlow } from '../../queries/importing';

export interface StepProps {
  flow: ImportFlow;
  session: ImportSession;
}
