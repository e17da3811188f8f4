import { XMLParser } from 'fast-xml-parser';

import { readIosFile } from './projectFiles';

/** An element in fast-xml-parser's ordered form: `{ tagName: children }`. */
type XmlElement = Record<string, XmlElement[]>;

const parser = new XMLParser({
  preserveOrder: true,
  ignoreDeclaration: true,
  parseTagValue: false,
});

function getText(children: XmlElement[]): string {
  return String(children[0]?.['#text'] ?? '');
}

function parseDictionary(children: XmlElement[]): Record<string, unknown> {
  const dictionary: Record<string, unknown> = {};
  for (let index = 0; index < children.length; index += 2) {
    const [keyElement, valueElement] = children.slice(index);
    if (!keyElement?.key || !valueElement) {
      throw new Error(`Expected a <key> and a value at index ${index} of a <dict>`);
    }
    dictionary[getText(keyElement.key)] = parseValue(valueElement);
  }
  return dictionary;
}

function parseValue(element: XmlElement): unknown {
  const [tagName, children = []] = Object.entries(element)[0] ?? [];
  switch (tagName) {
    case 'dict':
      return parseDictionary(children);
    case 'array':
      return children.map(parseValue);
    case 'string':
      return getText(children);
    case 'integer':
    case 'real':
      return Number(getText(children));
    case 'true':
    case 'false':
      return tagName === 'true';
    default:
      throw new Error(`Expected a property list value, received <${tagName}>`);
  }
}

/** Parses the XML property list at `filePath`, relative to ios/. Throws when it is malformed. */
export function readPropertyList(filePath: string): Record<string, unknown> {
  const shouldValidate = true;
  const [root]: XmlElement[] = parser.parse(readIosFile(filePath), shouldValidate);
  const children = root?.plist?.[0]?.dict;
  if (!children) {
    throw new Error(`Expected <plist><dict> at the root of ${filePath}`);
  }
  return parseDictionary(children);
}
