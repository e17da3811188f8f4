import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { listIosFiles, readIosFile, TARGET_NAMES } from './ios/projectFiles';

registerDynamicLanguage({ swift });

const SWIFT_FILES = [...TARGET_NAMES, 'Shared'].flatMap((directory) =>
  listIosFiles(directory, /\.swift$/),
);

/** The parser inserts a missing token as a node without text. */
function listInvalidNodes(node: SgNode): SgNode[] {
  const isInvalid = node.kind() === 'ERROR' || node.text() === '';
  return isInvalid ? [node] : node.children().flatMap(listInvalidNodes);
}

function listSyntaxErrors(source: string): string[] {
  return listInvalidNodes(parse('swift', source).root()).map((node) => {
    const description = node.kind() === 'ERROR' ? 'ERROR' : `MISSING ${node.kind()}`;
    return `${description} on line ${node.range().start.line + 1}`;
  });
}

describe('Swift syntax', () => {
  it.each(SWIFT_FILES)('parses %s', (filePath) => {
    expect(listSyntaxErrors(readIosFile(filePath))).toEqual([]);
  });

  it('reports an unexpected token', () => {
    expect(listSyntaxErrors('let count = ) 1')).toEqual(['ERROR on line 1']);
  });

  it('reports a missing token', () => {
    expect(listSyntaxErrors('func run(count: Int {}')).toEqual(['MISSING ) on line 1']);
  });
});
