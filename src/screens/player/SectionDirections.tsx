import { RichText } from '../../components/richText/RichText';
import type { Section } from '../../domain/bank/taxonomy';

const DIRECTIONS: Record<Section, string[]> = {
  RW: [
    'Each question comes with its own short text, and sometimes a table or graph. Read it, then pick the one best answer of the four.',
    'A wrong answer costs nothing, so answer every question. You can move back and forth, mark questions, cross out choices and highlight sentences until you submit.',
  ],
  MATH: [
    'The calculator and the reference sheet are yours on every question. A wrong answer costs nothing, so answer them all.',
    'Unless a question says otherwise, all numbers are real, figures are flat and drawn to scale, and a function takes every input that gives a real output.',
    '**When you enter your own answer**',
    '- If more than one answer works, enter any one of them.',
    '- You have 5 characters, or 6 with a minus sign.',
    '- If a decimal is too long, fill the whole field and round or cut it there. For 2/3, you can enter .6666 or .6667, but not .67.',
    '- Enter a mixed number as 7/2 or 3.5.',
    '- Leave out %, $ and commas.',
  ],
};

export function SectionDirections({ section }: { section: Section }) {
  return <RichText markup={DIRECTIONS[section].join('\n')} />;
}
