import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { APP_DIRECTORY, findFiles } from './project-files';

const FILE_EXTENSIONS = { swift: '.swift', kotlin: '.kt' };

registerDynamicLanguage({ kotlin, swift });

function findInvalidNodes(node: SgNode): SgNode[] {
  // Tree-sitter recovers from a missing token by inserting a leaf without text.
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) return [node];
  return node.children().flatMap(findInvalidNodes);
}

/** Returns the one-based line number of each syntax error in `source`. */
export function findSyntaxErrorLines(language: string, source: string): number[] {
  return findInvalidNodes(parse(language, source).root()).map(
    (node) => node.range().start.line + 1,
  );
}

export function checkNativeSources(): void {
  for (const [language, extension] of Object.entries(FILE_EXTENSIONS)) {
    const paths = findFiles(join(APP_DIRECTORY, 'modules'), extension);
    assert.notEqual(paths.length, 0, `modules/ contains no ${extension} file`);
    for (const path of paths) {
      const lineNumbers = findSyntaxErrorLines(language, readFileSync(path, 'utf8'));
      assert.deepEqual(
        lineNumbers,
        [],
        `Syntax error in ${path} at line ${lineNumbers.join(', ')}`,
      );
    }
  }
}
