import { createHash } from 'node:crypto';
import { stringify } from 'yaml';
import type {
  Figure,
  FigureOfKind,
} from '../../../src/domain/bank/figureSchema';
import { CHOICE_LETTERS } from '../../../src/domain/bank/taxonomy';
import type { SourceQuestion } from '../sourceSchema';

const HASH_LENGTH = 6;
const OMITTED_FIGURE_KEYS = ['kind', 'polylines', 'position'];

function formatGeometry({
  description,
  toScale,
  sides,
  angles,
  texts,
}: FigureOfKind<'geometry'>): string {
  const labels = [
    ...sides.flatMap(({ between, text }) =>
      text ? `${between.join('')}: ${text}` : [],
    ),
    ...sides.flatMap(({ between, ticks }) =>
      ticks ? `${between.join('')}: ${ticks} tick marks` : [],
    ),
    ...angles.flatMap(({ at, text }) =>
      text ? `angle ${at.join('')}: ${text}` : [],
    ),
    ...angles.flatMap(({ at, right }) =>
      right ? `angle ${at.join('')}: right-angle mark` : [],
    ),
    ...texts.map(({ text }) => text),
  ];
  return [
    description,
    labels.length > 0 && `Labels: ${labels.join('; ')}.`,
    !toScale && 'Not drawn to scale.',
  ]
    .filter(Boolean)
    .join(' ');
}

function formatFigureData(figure: Figure): string {
  if (figure.kind === 'geometry') {
    return formatGeometry(figure);
  }
  if (figure.kind === 'table') {
    return [
      figure.title ?? '',
      ...[figure.columns, ...figure.rows].map(cells => cells.join(' | ')),
    ].join('\n');
  }
  const omitUnseen = (key: string, value: unknown) =>
    OMITTED_FIGURE_KEYS.includes(key) ||
    (Array.isArray(value) && value.length === 0)
      ? undefined
      : value;
  return stringify(figure, omitUnseen, {
    collectionStyle: 'flow',
    flowCollectionPadding: false,
    lineWidth: 0,
    aliasDuplicateObjects: false,
  }).trim();
}

function formatFigure(figure: Figure | undefined): string | undefined {
  return figure && `[${figure.kind}] ${formatFigureData(figure)}`;
}

/** Returns all that a solver sees of a question. A change of this format voids every solve record. */
export function formatSolverView({
  figure,
  passage,
  stem,
  choices,
}: SourceQuestion): string {
  const responseLines = choices?.map(
    (choice, index) =>
      `${CHOICE_LETTERS[index]}) ${choice.text ?? formatFigure(choice.figure)}`,
  ) ?? ['(numeric entry)'];
  return [formatFigure(figure), passage, stem, ...responseLines]
    .filter(Boolean)
    .join('\n');
}

export function computeSolverHash(question: SourceQuestion): string {
  return createHash('sha256')
    .update(formatSolverView(question))
    .digest('hex')
    .slice(0, HASH_LENGTH);
}

export function createSolverToken(question: SourceQuestion): string {
  return `${question.id}@${computeSolverHash(question)}`;
}

/** Orders the questions by hash, because the source order can reveal difficulty. */
export function formatBlindExport(
  questions: readonly SourceQuestion[],
): string {
  return questions
    .map(question => ({ question, hash: computeSolverHash(question) }))
    .sort((first, second) => first.hash.localeCompare(second.hash, 'en'))
    .map(
      ({ question }) =>
        `## ${createSolverToken(question)}\n${formatSolverView(question)}`,
    )
    .join('\n\n');
}
