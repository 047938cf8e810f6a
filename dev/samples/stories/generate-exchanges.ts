import type { Random } from '../random';
import type { Line, Story } from './story';

/** Yields the opening, then the small talk in shuffled rounds, without end. */
export function* generateExchanges({ opening, people, smallTalk }: Story, random: Random): Generator<readonly Line[]> {
  yield opening;

  const fillVariables = (body: string) =>
    body.replace(/\{(\w+)\}/g, (_, key: string) => random.pickItem(smallTalk.variables[key] ?? []));

  for (;;) {
    const shuffledExchanges = smallTalk.exchanges
      .map((exchange) => ({ exchange, sortKey: random.getNumber(0, 1) }))
      .sort((first, second) => first.sortKey - second.sortKey);
    for (const { exchange } of shuffledExchanges) {
      // The smaller of two draws makes the people at the start of the list write more often.
      const firstSpeaker = Math.min(random.getIndex(people.length), random.getIndex(people.length));
      yield exchange.map(([speaker, body, details]) => [firstSpeaker + (speaker ?? 0), fillVariables(body), details]);
    }
  }
}
