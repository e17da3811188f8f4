import { execFileSync } from 'node:child_process';

import { listProjectFiles, readProjectFile } from './android/projectFiles';

/**
 * Returns the syntax errors of each source. The parser runs in a child process because ast-grep
 * accepts one language registration per process, and the Swift test can share this Jest worker.
 */
function listSyntaxErrors(sources: string[]): string[][] {
  const scriptPath = require.resolve('./android/printKotlinSyntaxErrors');
  const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath], {
    input: JSON.stringify(sources),
    encoding: 'utf8',
  });
  return JSON.parse(output);
}

describe('Kotlin syntax', () => {
  const filePaths = listProjectFiles(/\.kt$/);
  const fileErrors = listSyntaxErrors(filePaths.map(readProjectFile));

  it.each(filePaths)('parses %s', (filePath) => {
    expect(fileErrors[filePaths.indexOf(filePath)]).toEqual([]);
  });

  it('reports an unexpected token', () => {
    const [errors] = listSyntaxErrors(['val count = ) 1\n']);

    expect(errors).toEqual(['ERROR on line 1']);
  });

  it('reports a missing token', () => {
    const [errors] = listSyntaxErrors(['fun run(count: Int {}\n']);

    expect(errors).toEqual(['MISSING ) on line 1']);
  });
});
