import type { Message } from '../chat/model';
import type { MessageContent } from './common-content';

export interface MarkerSighting {
  marker: string;
  /** True when a word table has `marker`. */
  isKnown: boolean;
  /** True when this line suggests by itself that the messenger wrote `marker`. */
  isEvidence: boolean;
}

/**
 * Tells the messenger's marker words, in any language, from typed text of the same form, such as
 * `IMG-20240315-WA0001.jpg (the blurry one)`. An export repeats one marker, so the whole transcript decides.
 */
export interface MarkerLearner {
  /** Applies `content` to `message` now when the marker is known, and otherwise in `finish` if it is confirmed. */
  propose(message: Message, content: MessageContent, sighting: MarkerSighting): void;
  finish(): void;
}

interface Candidate {
  evidenceCount: number;
  proposals: [Message, MessageContent][];
}

/** With this much evidence a marker is confirmed beside another, as after a change of language. */
const SECOND_MARKER_EVIDENCE_COUNT = 3;

export function createMarkerLearner(): MarkerLearner {
  const candidates = new Map<string, Candidate>();
  let hasKnownMarker = false;

  return {
    propose(message, content, { marker, isKnown, isEvidence }) {
      if (isKnown) {
        hasKnownMarker = true;
        Object.assign(message, content);
        return;
      }
      const candidate = candidates.get(marker) ?? { evidenceCount: 0, proposals: [] };
      candidates.set(marker, candidate);
      candidate.evidenceCount += Number(isEvidence);
      candidate.proposals.push([message, content]);
    },
    finish() {
      const ranking = [...candidates.values()].sort((first, second) => second.evidenceCount - first.evidenceCount);
      ranking.forEach(({ evidenceCount, proposals }, rank) => {
        const requiredCount = rank === 0 && !hasKnownMarker ? 1 : SECOND_MARKER_EVIDENCE_COUNT;
        if (evidenceCount >= requiredCount) proposals.forEach(([message, content]) => Object.assign(message, content));
      });
    },
  };
}
