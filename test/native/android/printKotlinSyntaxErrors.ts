// Reads a JSON array of Kotlin sources from stdin and prints the syntax errors of each as JSON.
import { readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const STDIN_DESCRIPTOR = 0;

/** Describes the ERROR and MISSING nodes under `node`. A MISSING node has no text. */
function describeInvalidNodes(node: SgNode): string[] {
  const lineNumber = node.range().start.line + 1;
  if (node.kind() === 'ERROR') {
    return [`ERROR on line ${lineNumber}`];
  }
  if (node.text() === '') {
    return [`MISSING ${node.kind()} on line ${lineNumber}`];
  }
  return node.children().flatMap(describeInvalidNodes);
}

registerDynamicLanguage({ kotlin });

const sources: string[] = JSON.parse(readFileSync(STDIN_DESCRIPTOR, 'utf8'));
const errors = sources.map((source) => describeInvalidNodes(parse('kotlin', source).root()));
process.stdout.write(JSON.stringify(errors));
