import type { Message } from '../chat/model';
import type { MessageContent } from './common-content';

/**
 * Tells the messenger's marker words, in any language, from typed text of the same form, such as
 * `IMG-20240315-WA0001.jpg (the blurry one)`. An export repeats one marker, so the whole transcript decides.
 */
export interface MarkerLearner {
  /** For a marker that a word table has. */
  applyKnown(message: Message, content: MessageContent): void;
  /** `finish` applies `content` if it confirms `marker`. `isEvidence` is true when this line alone suggests a marker. */
  propose(message: Message, content: MessageContent, marker: string, isEvidence: boolean): void;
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
    applyKnown(message, content) {
      hasKnownMarker = true;
      Object.assign(message, content);
    },
    propose(message, content, marker, isEvidence) {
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
