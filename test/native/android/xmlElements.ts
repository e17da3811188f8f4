import { XMLParser } from 'fast-xml-parser';

import { readProjectFile } from './projectFiles';

interface XmlElement {
  tagName: string;
  attributes: Record<string, string | undefined>;
}

/** Returns every element of the XML file at `filePath`, in document order. */
export function readXmlElements(filePath: string): XmlElement[] {
  const elements: XmlElement[] = [];
  const parser = new XMLParser({
    ignoreAttributes: false,
    ignoreDeclaration: true,
    attributeNamePrefix: '',
    // The parser calls updateTag once for each element.
    updateTag: (tagName, _path, attributes) => {
      elements.push({ tagName, attributes: { ...attributes } });
      return tagName;
    },
  });
  parser.parse(readProjectFile(filePath));
  return elements;
}
