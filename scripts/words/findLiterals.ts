import { type Node, parseSync, Visitor } from "oxc-parser";

import type { Source } from "./findUses";

/** Props and properties whose value someone reads or hears. */
const SHOWN_PROP =
  /^(aria-(label|valuetext)|alt|body|detail|error|hint|label|message|placeholder|title)$|[a-z](?<!enterKey)(Hint|Label|Title)$/;
const SHOWING_CALL = /^(showToast|useAnnouncement|dotted)$/;

const WORD = /\p{L}\p{Ll}/u;
const SENTENCE = /(^|\s)\p{Lu}[\p{Ll}']* \p{Ll}{2}/u;
const KEY_OR_CLASSES = /^\w+(\.\w*)+$|^[a-z]+-\S+( [a-z]+-\S+)+$/;

/** The texts that an expression can give as they are written. */
function textsIn(node: Node | null): string[] {
  switch (node?.type) {
    case "Literal":
    case "JSXText":
      return typeof node.value === "string" ? [node.value] : [];
    case "TemplateLiteral":
      return [
        ...node.quasis.map((part) => part.value.cooked ?? ""),
        ...node.expressions.flatMap(textsIn),
      ];
    case "JSXExpressionContainer":
      return textsIn(node.expression);
    case "ConditionalExpression":
      return [node.consequent, node.alternate].flatMap(textsIn);
    case "LogicalExpression":
      return textsIn(node.right);
    case "BinaryExpression":
      return node.operator === "+" ? [node.left, node.right].flatMap(textsIn) : [];
    default:
      return [];
  }
}

const nameOf = (node: Node) => String("name" in node ? node.name : textsIn(node));

/** Words in the app's code that would not follow the reader's language. */
export function findLiterals({ file, code }: Source): string[] {
  const faults = new Set<string>();
  const report = ({ start }: Node, fault: string) =>
    faults.add(`${file}:${code.slice(0, start).split("\n").length}: ${fault}`);

  function refuse(pattern: RegExp, ...nodes: Node[]) {
    for (const node of nodes) {
      const texts = textsIn(node).filter(
        (text) => pattern.test(text) && !KEY_OR_CLASSES.test(text),
      );
      for (const text of texts) report(node, `"${text.trim()}" belongs in packages/i18n`);
    }
  }

  // The visit goes in the order of the code, so a node before these ends is within them.
  let functionEnd = 0;
  let errorEnd = 0;
  function noteFunction({ end }: Node) {
    functionEnd = Math.max(functionEnd, end);
  }
  function refuseSentence(node: Node) {
    if (node.start >= errorEnd) refuse(SENTENCE, node);
  }

  new Visitor({
    JSXElement: ({ children }) => refuse(WORD, ...children),
    JSXFragment: ({ children }) => refuse(WORD, ...children),
    JSXAttribute: ({ name, value }) =>
      value && SHOWN_PROP.test(nameOf(name)) && refuse(WORD, value),
    Property: ({ key, value }) => SHOWN_PROP.test(nameOf(key)) && refuse(WORD, value),
    Literal: refuseSentence,
    TemplateLiteral: refuseSentence,
    // A plain Error is for programmers: no screen shows its message.
    NewExpression({ callee, end }) {
      if (nameOf(callee) === "Error") errorEnd = end;
    },
    ArrowFunctionExpression: noteFunction,
    FunctionDeclaration: noteFunction,
    FunctionExpression: noteFunction,
    CallExpression(call) {
      const name = nameOf(call.callee);
      if (SHOWING_CALL.test(name)) refuse(WORD, ...call.arguments);
      if (name === "t" && call.start >= functionEnd) {
        report(call, "t is called as the file loads, before the language is known");
      }
    },
  }).visit(parseSync(file, code, { preserveParens: false }).program);

  return [...faults];
}
