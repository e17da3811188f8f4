import type { ChatResponse } from '@api/relayContract';
import type { Zone } from '@domain/zone';

import de from './de.json';
import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import it from './it.json';
import ptBR from './pt-BR.json';

interface ModelSamples {
  defaultReply: ChatResponse;
  /** `keywords` are lower-case substrings of a message. */
  topics: { keywords: string[]; reply: ChatResponse }[];
  followUpReply: ChatResponse;
  tips: Record<Zone, string[]>;
}

const SAMPLES: Record<string, ModelSamples> = { en, es, de, fr, it, 'pt-BR': ptBR };

/** Returns the English samples for a `language` that has none. */
export function getModelSamples(language: string): ModelSamples {
  return SAMPLES[language] ?? en;
}
