// Parses every Swift and Kotlin file. The grammars are WebAssembly, so no compiler or phone SDK is needed.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import Parser, { type SyntaxNode } from 'web-tree-sitter';
import { projectFiles } from './sources';

const GRAMMARS = [
  { files: '*.swift', wasm: 'tree-sitter-wasms/out/tree-sitter-swift.wasm', broken: 'func f( {' },
  { files: '*.kt', wasm: 'tree-sitter-wasms/out/tree-sitter-kotlin.wasm', broken: 'fun f( {' },
];

function lineOfError(node: SyntaxNode): number {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? lineOfError(child) : node.startPosition.row + 1;
}

for (const { files, wasm, broken } of GRAMMARS) {
  test(`every ${files} file parses`, async (context) => {
    await Parser.init();
    const parser = new Parser();
    parser.setLanguage(await Parser.Language.load(require.resolve(wasm)));
    assert.ok(parser.parse(broken).rootNode.hasError, 'The grammar lets broken code through.');

    const sources = projectFiles(files);
    assert.notEqual(sources.length, 0);
    const errors = sources.flatMap((file) => {
      const root = parser.parse(readFileSync(file, 'utf8')).rootNode;
      return root.hasError ? `${file}:${lineOfError(root)}` : [];
    });
    assert.deepEqual(errors, []);
    context.diagnostic(`${sources.length} files`);
  });
}
