import type { LocatedQuestion } from '../../loadContent';
import { listExplanationFields } from '../fields';
import type { Rule } from '../rule';
import { extractProse } from '../text';

const CHOICE_REFERENCE_PATTERN =
  /\b([Cc]hoices?|[Oo]ptions?|[Aa]nswers?( is)?) \(?[A-D]\b(?![-.]\w)|(?<!\S)\([A-D]\)|\b[Tt]he (first|second|third|fourth|last) (answer )?choice\b/g;

export const choiceReference: Rule<LocatedQuestion> = {
  name: 'choice-reference',
  findViolations(question) {
    // A name that the question defines, such as a payment plan called Option A, is no reference.
    const prompt = `${question.passage} ${question.stem}`.toLowerCase();
    return listExplanationFields(question).flatMap(([name, markup]) =>
      (extractProse(markup).match(CHOICE_REFERENCE_PATTERN) ?? [])
        .filter(reference => !prompt.includes(reference.toLowerCase()))
        .map(
          reference =>
            `${name} refers to a choice by letter or position: "${reference}"`,
        ),
    );
  },
};
