import type { Message } from '../chat/model';
import type { MessageContent } from './common-content';

/**
 * Tells the messenger's marker words, in any language, from typed text of the same form, such as
 * `IMG-20240315-WA0001.jpg (the blurry one)`. An export repeats one marker, so the whole transcript decides.
 */
export interface MarkerLearner {
  /** For a marker that a word table has. */
  applyKnown(message: Message, content: MessageContent): void;
  /** `finish` applies `content` if it confirms `marker`. `evidence` is 1 when this line alone suggests a marker. */
  propose(message: Message, content: MessageContent, marker: string, evidence: number): void;
  finish(): void;
}

interface Candidate {
  totalEvidence: number;
  proposals: [Message, MessageContent][];
}

/** With this much evidence a marker is confirmed beside another, as after a change of language. */
const SECOND_MARKER_EVIDENCE = 3;

export function createMarkerLearner(): MarkerLearner {
  const candidates = new Map<string, Candidate>();
  let hasKnownMarker = false;

  return {
    applyKnown(message, content) {
      hasKnownMarker = true;
      Object.assign(message, content);
    },
    propose(message, content, marker, evidence) {
      const candidate = candidates.get(marker) ?? { totalEvidence: 0, proposals: [] };
      candidates.set(marker, candidate);
      candidate.totalEvidence += evidence;
      candidate.proposals.push([message, content]);
    },
    finish() {
      const ranking = [...candidates.values()].sort((first, second) => second.totalEvidence - first.totalEvidence);
      ranking.forEach(({ totalEvidence, proposals }, rank) => {
        const requiredEvidence = rank === 0 && !hasKnownMarker ? 1 : SECOND_MARKER_EVIDENCE;
        if (totalEvidence >= requiredEvidence)
          proposals.forEach(([message, content]) => Object.assign(message, content));
      });
    },
  };
}
