import type { Figure } from '../../../src/domain/bank/figureSchema';
import { CHOICE_LETTERS } from '../../../src/domain/bank/taxonomy';
import type { SourceQuestion } from '../sourceSchema';

export type Field<Value> = readonly [name: string, value: Value];

export function getChoiceName(index: number): string {
  return `choice ${CHOICE_LETTERS[index]}`;
}

function omitMissing<Value>(
  fields: Field<Value | undefined>[],
): Field<Value>[] {
  return fields.filter(
    (field): field is Field<Value> => field[1] !== undefined,
  );
}

export function listFigureFields({
  figure,
  choices = [],
}: SourceQuestion): Field<Figure>[] {
  return omitMissing([
    ['figure', figure],
    ...choices.map(
      (choice, index) =>
        [`${getChoiceName(index)} figure`, choice.figure] as const,
    ),
  ]);
}

function listFigureMarkup(figure: Figure): string[] {
  const titles = 'title' in figure && figure.title ? [figure.title] : [];
  return figure.kind === 'table'
    ? [...titles, ...figure.columns, ...figure.rows.flat()]
    : titles;
}

export function listExplanationFields({
  rationale,
  choices = [],
}: SourceQuestion): Field<string>[] {
  return omitMissing([
    ['rationale', rationale],
    ...choices.map(
      (choice, index) =>
        [`${getChoiceName(index)} mistake`, choice.mistake] as const,
    ),
  ]);
}

export function listMarkupFields(question: SourceQuestion): Field<string>[] {
  return omitMissing([
    ['passage', question.passage],
    ['stem', question.stem],
    ...(question.choices ?? []).map(
      (choice, index) => [getChoiceName(index), choice.text] as const,
    ),
    ...listExplanationFields(question),
    ...listFigureFields(question).flatMap(([name, figure]) =>
      listFigureMarkup(figure).map(markup => [name, markup] as const),
    ),
  ]);
}
