import { formatFinding } from './lint/finding';
import { parseQuestionFile, parseYamlFile } from './loadContent';
import { flashcardFileSchema } from './sourceSchema';

const findings = process.argv.slice(2).flatMap(path => (path.includes('flashcards') ? parseYamlFile(path, flashcardFileSchema) : parseQuestionFile(path)).findings);
findings.forEach(finding => console.log(formatFinding(finding)));
console.log('Only the schema was checked. Lint again for the content rules.');
process.exitCode = findings.length > 0 ? 1 : 0;
