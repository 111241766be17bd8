/** HTML that is safe to insert as it is. A plain string never is. */
export interface Markup {
  readonly source: string;
}

export type Content = Markup | string | number | null | readonly Content[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function serializeContent(content: Content): string {
  if (content === null) return '';
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
  }
  return 'source' in content ? content.source : content.map(serializeContent).join('');
}

/** A template tag that escapes every interpolated string. Lists are joined and null is omitted. */
export function markup(literals: TemplateStringsArray, ...contents: Content[]): Markup {
  const parts = literals.map(
    (literal, index) => literal + serializeContent(contents[index] ?? null),
  );
  return { source: parts.join('') };
}

/** Keeps right-to-left `text` from reordering the figures and words around it. */
export function isolateText(text: string): Markup {
  return markup`<bdi>${text}</bdi>`;
}

/** Puts `separator` between the non-null `contents`. Returns null if there are none. */
export function joinContents(contents: readonly Content[], separator: string): Content {
  const presentContents = contents.filter((content) => content !== null);
  if (presentContents.length === 0) return null;
  return presentContents.map((content, index) => (index === 0 ? content : [separator, content]));
}
