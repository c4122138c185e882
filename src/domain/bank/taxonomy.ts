export const SECTIONS = ['RW', 'MATH'] as const;
export type Section = (typeof SECTIONS)[number];

export const SECTION_NAMES: Record<Section, string> = {
  RW: 'Reading and Writing',
  MATH: 'Math',
};

export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const CHOICE_LETTERS = ['A', 'B', 'C', 'D'] as const;
export type ChoiceLetter = (typeof CHOICE_LETTERS)[number];

/** Domains and subskills, in the order that a module presents them. */
const SUBSKILLS_BY_DOMAIN = {
  'Craft and Structure': [
    'Words in Context',
    'Text Structure and Purpose',
    'Cross-Text Connections',
  ],
  'Information and Ideas': [
    'Central Ideas and Details',
    'Command of Evidence: Textual',
    'Command of Evidence: Quantitative',
    'Inferences',
  ],
  'Standard English Conventions': ['Boundaries', 'Form, Structure, and Sense'],
  'Expression of Ideas': ['Transitions', 'Rhetorical Synthesis'],
  Algebra: [
    'Linear equations in one variable',
    'Linear equations in two variables',
    'Linear functions',
    'Systems of linear equations',
    'Linear inequalities',
  ],
  'Advanced Math': [
    'Equivalent expressions',
    'Nonlinear equations and systems',
    'Nonlinear functions',
  ],
  'Problem-Solving and Data Analysis': [
    'Ratios, rates, and units',
    'Percentages',
    'One-variable data',
    'Two-variable data',
    'Probability',
    'Inference and margin of error',
    'Evaluating statistical claims',
  ],
  'Geometry and Trigonometry': [
    'Area and volume',
    'Lines, angles, and triangles',
    'Right triangles and trigonometry',
    'Circles',
  ],
} as const;

export type Domain = keyof typeof SUBSKILLS_BY_DOMAIN;
export type Subskill = (typeof SUBSKILLS_BY_DOMAIN)[Domain][number];

export const DOMAINS_BY_SECTION: Record<Section, readonly Domain[]> = {
  RW: [
    'Craft and Structure',
    'Information and Ideas',
    'Standard English Conventions',
    'Expression of Ideas',
  ],
  MATH: [
    'Algebra',
    'Advanced Math',
    'Problem-Solving and Data Analysis',
    'Geometry and Trigonometry',
  ],
};

export const DOMAINS = SECTIONS.flatMap(section => DOMAINS_BY_SECTION[section]);

export function getSubskills(domain: Domain): readonly Subskill[] {
  return SUBSKILLS_BY_DOMAIN[domain];
}

export const SUBSKILLS = DOMAINS.flatMap(getSubskills);

export function getDomainSection(domain: Domain): Section {
  return DOMAINS_BY_SECTION.RW.includes(domain) ? 'RW' : 'MATH';
}

export function getSubskillDomain(subskill: Subskill): Domain {
  const domain = DOMAINS.find(candidate =>
    getSubskills(candidate).includes(subskill),
  );
  if (domain === undefined) {
    throw new Error(`No domain contains subskill "${subskill}"`);
  }
  return domain;
}
