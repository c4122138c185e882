import { formComposition } from './formComposition';
import { formKeyRuns } from './formKeyRuns';
import { formOrder } from './formOrder';
import { formTopics } from './formTopics';

/** The lint applies these to each form, and the assembler to each draft. */
export const FORM_RULES = [formComposition, formOrder, formKeyRuns, formTopics];
