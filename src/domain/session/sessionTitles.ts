import { SECTION_NAMES, type Section } from '../bank/taxonomy';
import type { ModuleForm } from '../bank/types';

type FormKind = Pick<ModuleForm, 'section' | 'route'>;

export const ROUTE_NAMES = { easy: 'Easier', hard: 'Harder' } as const;
export const SHORT_SECTION_NAMES: Record<Section, string> = {
  RW: 'Reading',
  MATH: 'Math',
};

/** For example "Module 1" or "Harder Module 2". */
export function describeRoute(route: ModuleForm['route']): string {
  return route === 'none' ? 'Module 1' : `${ROUTE_NAMES[route]} Module 2`;
}

/** For example "Math · Harder Module 2". */
export function describeForm({ section, route }: FormKind): string {
  return `${SECTION_NAMES[section]} · ${describeRoute(route)}`;
}

/** For example "Reading Module 2". */
export function describeFormBriefly({ section, route }: FormKind): string {
  return `${SHORT_SECTION_NAMES[section]} Module ${route === 'none' ? 1 : 2}`;
}
