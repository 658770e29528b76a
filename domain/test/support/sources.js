// Reads the project's own code, for the tests of its words.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Linter } from 'eslint';

const ROOT = path.resolve(import.meta.dirname, '../../..');
const NOT_PRODUCT = /^domain\/(test|i18n\/[a-z]{2})\//;

/** The JavaScript files under these folders, without tests and catalogues. */
export const sourceFiles = (...folders) =>
  folders
    .flatMap((folder) => readdirSync(path.join(ROOT, folder), { recursive: true }).map((file) => `${folder}/${file}`))
    .map((file) => file.replaceAll(path.sep, '/'))
    .filter((file) => file.endsWith('.js') && !NOT_PRODUCT.test(file));

export const readSource = (file) => readFileSync(path.join(ROOT, file), 'utf8');

/** Each text that is written in some code, as `{ parts, node }`. A template has a part on each side of a value. */
export function textsIn(code) {
  const texts = [];
  const create = () => ({
    'Literal, JSXText': (node) => typeof node.value === 'string' && texts.push({ parts: [node.value], node }),
    TemplateLiteral: (node) => texts.push({ parts: node.quasis.map(({ value }) => value.cooked), node }),
  });
  const config = {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { words: { rules: { collect: { create } } } },
    rules: { 'words/collect': 'error' },
  };
  const fatal = new Linter().verify(code, config, { allowInlineConfig: false }).find((problem) => problem.fatal);
  if (fatal) throw new Error(fatal.message);
  return texts;
}

const CHOICES = ['ConditionalExpression', 'LogicalExpression', 'JSXExpressionContainer'];

/** What takes a text as its value, looking past `a ? b : c` and `a && b`. Gives `[taker, its child]`. */
export function takerOf(node) {
  const { parent } = node;
  return CHOICES.includes(parent.type) && parent.test !== node ? takerOf(parent) : [parent, node];
}

/** The name of the function that gets this text as its first argument, if there is one. */
export function calledWith(node) {
  const [{ type, callee, arguments: given }, child] = takerOf(node);
  return type === 'CallExpression' && given[0] === child ? (callee.property ?? callee).name : undefined;
}
