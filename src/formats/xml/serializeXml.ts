const ENTITIES: Readonly<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};
/** The complement of the Char production of XML 1.0. No escape can represent these. */
const ILLEGAL_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const INDENT = '  ';

export interface XmlNode {
  readonly name: string;
  readonly attributes: Readonly<Record<string, string>>;
  /** Text, or child elements. A null child is omitted. */
  readonly content: string | readonly (XmlNode | null)[];
}

/** Escapes text for element content or a quoted attribute, in XML or HTML. */
export function escapeXml(text: string): string {
  return text.replace(ILLEGAL_CHARACTERS, '').replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

export function createXmlNode(
  name: string,
  content: XmlNode['content'],
  attributes: XmlNode['attributes'] = {},
): XmlNode {
  return { name, content, attributes };
}

/** Returns null, which omits the element, when `text` is null or empty. */
export function createOptionalXmlNode(name: string, text: string | null): XmlNode | null {
  return text ? createXmlNode(name, text) : null;
}

function serializeNode({ name, attributes, content }: XmlNode, indent: string): string {
  const attributeText = Object.entries(attributes)
    .map(([key, value]) => ` ${key}="${escapeXml(value)}"`)
    .join('');
  const innerText =
    typeof content === 'string'
      ? escapeXml(content)
      : `\n${content.map((child) => (child ? serializeNode(child, indent + INDENT) : '')).join('')}${indent}`;
  return `${indent}<${name}${attributeText}>${innerText}</${name}>\n`;
}

export function serializeXml(root: XmlNode): string {
  return `<?xml version="1.0" encoding="UTF-8"?>\n${serializeNode(root, '')}`;
}
