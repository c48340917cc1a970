import { Parser } from 'saxen';

export interface XmlElement {
  /** Without its namespace prefix. */
  readonly name: string;
  /** Entities in the values are not decoded. */
  readonly attributes: Readonly<Record<string, string>>;
  readonly children: XmlElement[];
  text: string;
}

export class XmlSyntaxError extends Error {
  readonly lineNumber: number;

  constructor(reason: string, lineNumber: number) {
    super(`XML is not well-formed at line ${lineNumber}: ${reason}`);
    this.name = 'XmlSyntaxError';
    this.lineNumber = lineNumber;
  }
}

/** XML allows spaces around an attribute's equals sign, but saxen drops such an attribute. */
function removeAttributePadding(xml: string): string {
  if (!xml.includes(' =') && !xml.includes('= ')) return xml;
  return xml.replace(
    /(<[\w:-]+\s)([^<>]*)/g,
    (_tag, start: string, rest: string) => start + rest.replace(/ ?= ?/g, '='),
  );
}

/** Returns the root element, or null when there is none. A DOM parser takes several times as long on Hermes. */
export function parseXml(xml: string): XmlElement | null {
  const documentNode: XmlElement = { name: '', attributes: {}, children: [], text: '' };
  const ancestors: XmlElement[] = [];
  let current = documentNode;

  new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
      const element: XmlElement = { name, attributes: getAttributes(), children: [], text: '' };
      current.children.push(element);
      ancestors.push(current);
      current = element;
    })
    .on('closeTag', () => {
      current = ancestors.pop() ?? documentNode;
    })
    .on('text', (text, decodeEntities) => {
      if (current.children.length === 0) current.text += decodeEntities(text);
    })
    .on('cdata', (text) => {
      current.text += text;
    })
    .on('error', (error, getContext) => {
      const isTruncated = /^(unexpected end|unclosed)/.test(error.message);
      throw new XmlSyntaxError(error.message, isTruncated ? xml.split('\n').length : getContext().line + 1);
    })
    .parse(removeAttributePadding(xml));

  return documentNode.children[0] ?? null;
}

export function findChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name);
}

/** Returns the trimmed text of the first child of that name, or an empty string. */
export function getChildText(parent: XmlElement, name: string): string {
  return parent.children.find((child) => child.name === name)?.text.trim() ?? '';
}

/** Returns the outermost descendants that have one of `names`, in document order. */
export function findDescendants(root: XmlElement, names: readonly string[]): XmlElement[] {
  const matches: XmlElement[] = [];
  const stack = [root];
  for (let element = stack.pop(); element; element = stack.pop()) {
    if (element !== root && names.includes(element.name)) matches.push(element);
    else for (const child of [...element.children].reverse()) stack.push(child);
  }
  return matches;
}
