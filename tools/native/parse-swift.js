// Usage: parse-swift.js PARSER_FOLDER FILE... Prints "ok" for each file, or the line of its first syntax error.
const { readFileSync } = require('node:fs');
const { createRequire } = require('node:module');
const { resolve } = require('node:path');

const [home = '', ...files] = process.argv.slice(2);
const load = createRequire(resolve(home, 'package.json'));
const parser = new (load('tree-sitter'))();
parser.setLanguage(load('tree-sitter-swift'));

/** @typedef {{ hasError: boolean, children: Syntax[], startPosition: { row: number } }} Syntax */
/** @type {(node: Syntax) => number} */
function errorLine(node) {
  const child = node.children.find(({ hasError }) => hasError);
  return child ? errorLine(child) : node.startPosition.row + 1;
}

for (const file of files) {
  const { rootNode } = parser.parse(readFileSync(file, 'utf8'));
  console.log(file, rootNode.hasError ? `error at line ${errorLine(rootNode)}` : 'ok');
}
