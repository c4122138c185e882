import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { SerializedMmlVisitor } from '@mathjax/src/js/core/MmlTree/SerializedMmlVisitor.js';
import { setupEngine, toSpeech } from 'speech-rule-engine/cjs/index.js';

/** Replaces ClearSpeak phrases with the terms of school mathematics. */
const PHRASE_REPLACEMENTS: [RegExp, string][] = [
  [/white up pointing triangle/g, 'triangle'],
  [/\btilde\b/g, 'is similar to'],
  [/approximately equals/g, 'is congruent to'],
  [/almost equals/g, 'is approximately'],
  [/\bparallel to\b/g, 'is parallel to'],
  [/\bperpendicular\b/g, 'is perpendicular to'],
  // ClearSpeak reads the point names F, G and H as functions.
  [/\b([FGH]) of (?=[A-Z]\b)/g, '$1 '],
  [/([A-Z] [A-Z]) left right arrow/g, 'line $1'],
  [/((?:[A-Z] )+)⌢/g, 'arc $1'],
  [/([A-Z] [A-Z]) horizontal bar/g, 'the line segment $1'],
  [/right double arrow/g, 'so'],
  [/script l\b/g, 'l'],
  [/\bdollars (\d[\d,.]*)/g, '$1 dollars'],
  [/\b(degrees|percent) negative\b/g, '$1 minus'],
  [/\b(degrees|percent) positive\b/g, '$1 plus'],
  [/ empty\b/g, ''],
];

const serializer = new SerializedMmlVisitor();
let engineSetup: Promise<unknown> | undefined;

export async function createSpokenText(root: MmlNode): Promise<string> {
  engineSetup ??= setupEngine({ locale: 'en', domain: 'clearspeak' });
  await engineSetup;
  return PHRASE_REPLACEMENTS.reduce(
    (speech, [pattern, replacement]) => speech.replace(pattern, replacement),
    toSpeech(serializer.visitTree(root)),
  ).trim();
}
