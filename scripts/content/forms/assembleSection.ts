import {
  getSubskillDomain,
  getSubskills,
  type Section,
  type Subskill,
} from '../../../src/domain/bank/taxonomy';
import {
  createSeededRandom,
  sampleItems,
  type RandomSource,
} from '../../../src/domain/random';
import {
  FORM_DIFFICULTY_COUNTS,
  FORM_ROUTES,
  type FormRoute,
} from '../blueprint';
import { findMinimum } from '../collections';
import { FORM_RULES } from '../lint/formRules/formRules';
import { selectGroup } from '../lint/locatedBank';
import type { LocatedQuestion } from '../loadContent';
import { planDifficulties, planSubskills } from './planSlots';
import { compareFormOrder, type ResolvedForm } from './resolvedForm';

export interface AssembledForm extends ResolvedForm {
  id: string;
}

interface FormPlan extends Omit<AssembledForm, 'questions'> {
  subskills: Subskill[];
}

const SEED = 1600;
const MAX_ATTEMPT_COUNT = 500;

/** Fills each slot from its domain, preferring its difficulty and then its subskill. */
function draftQuestions(
  { section, route, subskills }: FormPlan,
  pool: LocatedQuestion[],
  random: RandomSource,
): LocatedQuestion[] {
  const difficulties = planDifficulties(
    FORM_DIFFICULTY_COUNTS[section][route],
    random,
  );
  const selected: LocatedQuestion[] = [];
  for (const [index, subskill] of subskills.entries()) {
    const domainSubskills = getSubskills(getSubskillDomain(subskill));
    const candidates = pool.filter(
      question =>
        domainSubskills.includes(question.subskill) &&
        !selected.some(other => other.topic === question.topic),
    );
    if (candidates.length > 0) {
      selected.push(
        findMinimum(
          candidates,
          question =>
            (question.difficulty === difficulties[index] ? 0 : 2) +
            (question.subskill === subskill ? 0 : 1) +
            random(),
        ),
      );
    }
  }
  return sampleItems(selected, selected.length, random).sort(compareFormOrder);
}

function assembleForm(
  plan: FormPlan,
  pool: LocatedQuestion[],
  random: RandomSource,
): AssembledForm {
  const { id, section, route } = plan;
  let violations: string[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const form = {
      id,
      section,
      route,
      questions: draftQuestions(plan, pool, random),
    };
    violations = FORM_RULES.flatMap(rule => rule.findViolations(form));
    if (violations.length === 0) {
      return form;
    }
  }
  throw new Error(
    `Cannot assemble ${id} from ${pool.length} unused questions. The last draft had: ${violations.join(', ')}`,
  );
}

function createFormId(
  section: Section,
  route: FormRoute,
  formNumber: number,
): string {
  return `${section.toLowerCase()}-${route === 'none' ? 'm1' : route}-${formNumber}`;
}

/** Returns `countPerRoute` disjoint forms for each route. Equal sets of `questions` give equal forms. */
export function assembleSection(
  section: Section,
  questions: readonly LocatedQuestion[],
  countPerRoute: number,
): AssembledForm[] {
  const random = createSeededRandom(SEED);
  const forms: AssembledForm[] = [];
  const plannedSubskills: Subskill[] = [];
  let pool = selectGroup(questions, section).sort((first, second) =>
    first.id.localeCompare(second.id, 'en'),
  );
  for (let formNumber = 1; formNumber <= countPerRoute; formNumber += 1) {
    for (const route of FORM_ROUTES) {
      const subskills = planSubskills(section, plannedSubskills);
      const form = assembleForm(
        {
          id: createFormId(section, route, formNumber),
          section,
          route,
          subskills,
        },
        pool,
        random,
      );
      forms.push(form);
      plannedSubskills.push(...subskills);
      pool = pool.filter(question => !form.questions.includes(question));
    }
  }
  return forms;
}
