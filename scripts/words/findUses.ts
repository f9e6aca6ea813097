import { parseSync, Visitor } from "oxc-parser";

export type Source = { file: string; code: string };

/** The start of a key with a hole in it, such as `errors.${why}`. */
const KEY_START = /^\w+\./;

/** A text can hold another, as in "$t(field.{{field}})". Gives those uses as code. */
export function nestedIn(texts: Iterable<string>): Source {
  const nested = [...texts].flatMap((text) => text.match(/(?<=\$t\()[^,)]+/g) ?? []);
  const templates = nested.map((key) => `\`${key.replace(/\{(\{\w+\})\}/g, "$$$1")}\`;`);
  return { file: "nested.ts", code: templates.join("\n") };
}

/** Reads the code, and tells which keys it names and which it can put together. */
export function findUses(sources: Source[]) {
  const literals = new Set<string>();
  const names = new Set<string>();
  const patterns: RegExp[] = [];

  const visitor = new Visitor({
    Literal: ({ value }) => literals.add(String(value)),
    Property: ({ key }) => key.type === "Identifier" && names.add(key.name),
    TSPropertySignature: ({ key }) => key.type === "Identifier" && names.add(key.name),
    TemplateLiteral({ quasis }) {
      const parts = quasis.map((part) => part.value.raw);
      if (!KEY_START.test(parts[0] ?? "") || /[^\w.]/.test(parts.join(""))) return;
      const escaped = parts.map((part) => part.replaceAll(".", "\\."));
      patterns.push(new RegExp(`^${escaped.join("([^.]+)")}$`));
    },
  });
  for (const { file, code } of sources) visitor.visit(parseSync(file, code).program);

  // What fills a hole must itself stand in the code, or one pattern would excuse a whole section.
  const isInCode = (filling: string) => literals.has(filling) || names.has(filling);

  return {
    names: (key: string) => literals.has(key),
    builds: (key: string) => patterns.some((each) => each.exec(key)?.slice(1).every(isInCode)),
  };
}
