import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { extname } from 'node:path';

registerDynamicLanguage({ kotlin, swift });

/** The parser recovers with an ERROR node, or with an empty token in place of a missing one. */
function findErrorNodes(node: SgNode): SgNode[] {
  const isMissingToken = !node.isNamed() && node.text() === '';
  return node.kind() === 'ERROR' || isMissingToken
    ? [node]
    : node.children().flatMap(findErrorNodes);
}

function findSourceErrors(language: string, source: string): string[] {
  return findErrorNodes(parse(language, source).root()).map(
    node => `line ${node.range().start.line + 1}: invalid ${language} syntax`,
  );
}

function findXmlErrors(source: string): string[] {
  const result = XMLValidator.validate(source);
  return result === true ? [] : [`line ${result.err.line}: ${result.err.msg}`];
}

const CHECKS_BY_EXTENSION: Record<string, (source: string) => string[]> = {
  '.kt': source => findSourceErrors('kotlin', source),
  '.swift': source => findSourceErrors('swift', source),
  '.plist': findXmlErrors,
  '.xcprivacy': findXmlErrors,
  '.xcscheme': findXmlErrors,
  '.xml': findXmlErrors,
};

export function hasSyntaxCheck(path: string): boolean {
  return extname(path) in CHECKS_BY_EXTENSION;
}

/** Checks grammar only, not types. */
export function findSyntaxErrors(path: string, source: string): string[] {
  const errors = CHECKS_BY_EXTENSION[extname(path)]?.(source) ?? [];
  return errors.map(error => `${path}, ${error}`);
}
