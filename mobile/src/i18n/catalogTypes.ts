import type { en } from './catalogs/en';

type SourcePlural = { one: string; other: string };

type Widen<Node> = Node extends string
  ? string
  : Node extends SourcePlural
    ? { one?: string; other: string }
    : { [Key in keyof Node]: Widen<Node[Key]> };

/** A translation has exactly the keys of the English catalog. */
export type Catalog = Widen<typeof en>;

/** The union of `{ key, text }` for every message, with `key` as a dotted path. */
type Messages<Node, Prefix extends string = ''> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? { key: `${Prefix}${Key}`; text: Node[Key] }
    : Node[Key] extends SourcePlural
      ? { key: `${Prefix}${Key}`; text: Node[Key]['other'] | '%{count}' }
      : Messages<Node[Key], `${Prefix}${Key}.`>;
}[keyof Node & string];

type Placeholders<Text> = Text extends `${string}%{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type PlaceholdersByKey = {
  [Message in Messages<typeof en> as Message['key']]: Placeholders<Message['text']>;
};

export type MessageKey = keyof PlaceholdersByKey;

type Values<Name extends string> = [Name] extends [never]
  ? []
  : [values: { [Key in Name]: Key extends 'count' ? number : string | number }];

/** Requires a value for each `%{placeholder}` of the message. `count` selects the plural form. */
export type Translate = <Key extends MessageKey>(
  key: Key,
  ...values: Values<PlaceholdersByKey[Key]>
) => string;
