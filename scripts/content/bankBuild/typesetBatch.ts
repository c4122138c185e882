import {
  createMathTable,
  type MathLayout,
  type MathTable,
} from '../../../src/domain/bank/mathLayout';
import { typesetTex } from '../typeset/typesetTex';

export interface TypesetResult {
  math: MathTable;
  errors: { tex: string; message: string }[];
}

export async function typesetBatch(
  texList: readonly string[],
): Promise<TypesetResult> {
  const layouts = new Map<string, MathLayout>();
  const errors: TypesetResult['errors'] = [];
  for (const tex of texList) {
    await typesetTex(tex).then(
      layout => layouts.set(tex, layout),
      (error: Error) => errors.push({ tex, message: error.message }),
    );
  }
  return { math: createMathTable(layouts), errors };
}
