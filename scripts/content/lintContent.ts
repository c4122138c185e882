import { readMathCache } from './bankBuild/mathCache';
import { formatFinding } from './lint/finding';
import { lintBank } from './lint/lintBank';
import { lintFiles } from './lint/lintFiles';
import { summarizeFile } from './lint/summarizeFile';
import { runCommand } from './runCommand';

runCommand(async () => {
  const paths = process.argv.slice(2);
  const cachedTex = new Set(Object.keys(readMathCache().layouts));
  const { questionFiles, findings } = await (paths.length > 0
    ? lintFiles(paths, cachedTex)
    : lintBank(cachedTex));
  const lines = [
    ...findings.map(formatFinding).sort(),
    ...(paths.length > 0 ? questionFiles.map(summarizeFile) : []),
    `${findings.length} findings`,
  ];
  console.log(lines.join('\n'));
  process.exitCode = findings.length > 0 ? 1 : 0;
});
