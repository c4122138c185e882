import { renderSvg } from './mathJax';

/** Returns the reason that `tex` cannot be typeset, or null if it can. */
export async function findTexError(tex: string): Promise<string | null> {
  try {
    renderSvg(tex);
    return null;
  } catch (error) {
    return error instanceof Error ? error.message : String(error);
  }
}
