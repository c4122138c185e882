import { join } from 'node:path';
import { z } from 'zod';
import {
  CHOICE_LETTERS,
  getDomainSection,
  getSubskillDomain,
  SUBSKILLS,
  type Section,
  type Subskill,
} from '../../src/domain/bank/taxonomy';
import type {
  BankContent,
  Flashcard,
  ModuleForm,
  Question,
} from '../../src/domain/bank/types';
import { SECTION_RULES } from '../../src/domain/scoring';
import { listFiles } from './bankBuild/fileCache';
import {
  parseYamlFile,
  requireValidData,
  validateInput,
  type ParseResult,
} from './parseYaml';
import {
  flashcardFileSchema,
  formFileSchema,
  questionFileSchema,
  sourceQuestionSchema,
  type SourceQuestion,
} from './sourceSchema';

/** Relative to the repository root, which is the working directory of npm scripts. */
export const CONTENT_DIRECTORY = 'content';
export const QUESTION_DIRECTORY = join(CONTENT_DIRECTORY, 'questions');

export interface QuestionFile {
  path: string;
  subskill: Subskill;
  questions: SourceQuestion[];
}

/** A source question with the fields that it inherits from its file. */
export interface LocatedQuestion extends SourceQuestion {
  path: string;
  section: Section;
  subskill: Subskill;
}

const questionFileHeaderSchema = questionFileSchema.extend({
  questions: z.array(z.unknown()),
});

/** Validates each question separately, so that an invalid question does not hide the others. */
export function parseQuestionFile(path: string): ParseResult<QuestionFile> {
  const { data: header, findings } = parseYamlFile(
    path,
    questionFileHeaderSchema,
  );
  if (header === undefined) {
    return { data: undefined, findings };
  }
  const results = header.questions.map(input =>
    validateInput(path, input, sourceQuestionSchema),
  );
  return {
    data: {
      path,
      subskill: header.subskill,
      questions: results.flatMap(result => result.data ?? []),
    },
    findings: results.flatMap(result => result.findings),
  };
}

export function loadQuestionFile(path: string): QuestionFile {
  return requireValidData(parseQuestionFile(path));
}

export function listQuestionFiles(): string[] {
  return listFiles(QUESTION_DIRECTORY, '.yaml');
}

export function listFlashcardFiles(): string[] {
  return listFiles(join(CONTENT_DIRECTORY, 'flashcards'), '.yaml');
}

export function listFormFiles(): string[] {
  return listFiles(join(CONTENT_DIRECTORY, 'forms'), '.yaml');
}

export function getFormFilePath(section: Section): string {
  return join(CONTENT_DIRECTORY, 'forms', `${section.toLowerCase()}.yaml`);
}

export function getSubskillSection(subskill: Subskill): Section {
  return getDomainSection(getSubskillDomain(subskill));
}

export function locateQuestions({
  path,
  subskill,
  questions,
}: QuestionFile): LocatedQuestion[] {
  const section = getSubskillSection(subskill);
  return questions.map(question => ({ ...question, path, section, subskill }));
}

export function loadLocatedQuestions(
  paths = listQuestionFiles(),
): LocatedQuestion[] {
  return paths.map(loadQuestionFile).flatMap(locateQuestions);
}

/** Returns the letter of the correct choice, or the first of `answers`. */
export function getCorrectAnswer({
  id,
  choices,
  answers,
}: SourceQuestion): string {
  const correctAnswer = choices
    ? CHOICE_LETTERS[choices.findIndex(choice => choice.correct)]
    : answers?.[0];
  if (correctAnswer === undefined) {
    throw new Error(`Question "${id}" has no correct choice and no answers`);
  }
  return correctAnswer;
}

export function convertToQuestion(
  source: SourceQuestion,
  subskill: Subskill,
  moduleForms: string[],
): Question {
  const choiceFigures = source.choices?.flatMap(choice => choice.figure ?? []);
  return {
    id: source.id,
    section: getSubskillSection(subskill),
    domain: getSubskillDomain(subskill),
    subskill,
    difficulty: source.difficulty,
    passage: source.passage,
    stem: source.stem,
    figure: source.figure,
    format: source.choices ? 'mcq' : 'spr',
    choices: source.choices?.map(choice => choice.text ?? ''),
    choiceFigures: choiceFigures?.length ? choiceFigures : undefined,
    choiceRationales: source.choices?.map(choice => choice.mistake ?? ''),
    correctAnswer: getCorrectAnswer(source),
    acceptedAnswers: source.answers ?? [],
    rationale: source.rationale,
    moduleForms,
  };
}

export function convertToForms({
  section,
  forms,
}: z.output<typeof formFileSchema>): ModuleForm[] {
  return forms.map(form => ({
    id: form.id,
    section,
    stage: form.route === 'none' ? 1 : 2,
    route: form.route,
    questionIds: form.questionIds,
    timeLimitSec: SECTION_RULES[section].moduleMinutes * 60,
  }));
}

export function loadForms(): ModuleForm[] {
  return listFormFiles().flatMap(path =>
    convertToForms(requireValidData(parseYamlFile(path, formFileSchema))),
  );
}

export function loadFlashcards(): Flashcard[] {
  return listFlashcardFiles().flatMap(path => {
    const { domain, flashcards } = requireValidData(
      parseYamlFile(path, flashcardFileSchema),
    );
    return flashcards.map(({ id, front, back }) => ({
      id,
      domain,
      front,
      back,
    }));
  });
}

/** Alternates subskills by ordering on the number in each id, so that any slice of the list mixes them. */
function compareQuestions(first: Question, second: Question): number {
  return (
    first.id.slice(-3).localeCompare(second.id.slice(-3)) ||
    SUBSKILLS.indexOf(first.subskill) - SUBSKILLS.indexOf(second.subskill)
  );
}

export function loadBankContent(
  questionFiles = listQuestionFiles().map(loadQuestionFile),
): BankContent {
  const forms = loadForms();
  const getFormIds = (questionId: string) =>
    forms
      .filter(form => form.questionIds.includes(questionId))
      .map(form => form.id);
  const questions = questionFiles.flatMap(file =>
    file.questions.map(source =>
      convertToQuestion(source, file.subskill, getFormIds(source.id)),
    ),
  );
  return {
    questions: questions.sort(compareQuestions),
    forms,
    flashcards: loadFlashcards(),
  };
}
