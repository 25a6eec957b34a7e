/** An element's position. `contentStart..contentEnd` is empty for an empty-element tag. */
export interface XmlElement {
  name: string;
  start: number;
  contentStart: number;
  contentEnd: number;
  end: number;
  children: XmlElement[];
}

const MARKUP =
  /<!--[^]*?-->|<!\[CDATA\[[^]*?\]\]>|<\?[^]*?\?>|<![^>]*>|<(\/?)([^\s/>]+)(?:"[^"]*"|'[^']*'|[^"'>])*?(\/?)>/g;

/** Locates the elements of `text`, which Maven has already accepted as well-formed. */
export function parseRootElement(text: string): XmlElement {
  const openElements: XmlElement[] = [];
  for (const match of text.matchAll(MARKUP)) {
    const [markup, endTagSlash, name, emptyTagSlash] = match;
    const end = match.index + markup.length;
    if (name && !endTagSlash) {
      const element = {
        name,
        start: match.index,
        contentStart: end,
        contentEnd: end,
        end,
        children: [],
      };
      openElements.at(-1)?.children.push(element);
      if (!emptyTagSlash) openElements.push(element);
    }
    const closedElement = endTagSlash ? openElements.pop() : undefined;
    if (closedElement) {
      closedElement.contentEnd = match.index;
      closedElement.end = end;
      if (openElements.length === 0) return closedElement;
    }
  }
  throw new SyntaxError('text has no complete root element');
}

export function findChild(element: XmlElement, name: string): XmlElement | undefined {
  return element.children.find((child) => child.name === name);
}
