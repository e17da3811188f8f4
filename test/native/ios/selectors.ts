import { extractMatches } from './projectFiles';

/** Reduces a method declaration or a message to its selector, such as 'getPrice:completion:'. */
export function getSelector(signature: string): string {
  return signature.match(/\w+:/g)?.join('') ?? signature.trim();
}

/** Returns the selectors of the instance methods that `source` declares or defines. */
export function listInstanceSelectors(source: string): string[] {
  return extractMatches(source, /^- \([^)]+\)([^;{]+)/gm).map(getSelector);
}
