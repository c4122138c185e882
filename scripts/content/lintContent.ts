import { formatFinding } from './lint/finding';
import { lintFiles } from './lint/lintFiles';
import { summarizeFile } from './lint/summarizeFile';
import { listFlashcardFiles, listQuestionFiles } from './loadContent';
import { runCommand } from './runCommand';

runCommand(async () => {
  const paths = process.argv.slice(2);
  const { questionFiles, findings } = await lintFiles(paths.length > 0 ? paths : [...listQuestionFiles(), ...listFlashcardFiles()]);
  const lines = [...findings.map(formatFinding).sort(), ...questionFiles.map(summarizeFile), `${findings.length} findings`];
  console.log(lines.join('\n'));
  process.exitCode = findings.length > 0 ? 1 : 0;
});
