import type { Chat } from '../../../../src/core/chat/model';
import { getSelectionError, selectMessages } from '../../../../src/core/exporter/document/select-messages';
import { prepareSystemLineFilter } from '../../../../src/core/exporter/document/system-line-filter';
import type { ExportOptions } from '../../../../src/core/exporter/export-options';
import { buildChat } from '../../../support/build-chat';
import { buildOptions } from '../../../support/build-document';

function selectIndexes(chat: Chat, options: Partial<ExportOptions>): number[] {
  return selectMessages(chat, buildOptions(options)).map(({ index }) => index);
}

describe('dates', () => {
  const times = ['14T23:59:59', '15T00:00:00', '16T23:59:59', '17T00:00:00', '15T12:00:00'];
  const chat = buildChat(times.map((time) => ({ sentAt: `2024-03-${time}` })));

  it('includes both end dates, also after a backward step in time', () => {
    expect(selectIndexes(chat, { from: '2024-03-15', to: '2024-03-16' })).toEqual([1, 2, 4]);
  });

  it('applies from and to independently', () => {
    expect(selectIndexes(chat, { from: '2024-03-16' })).toEqual([2, 3]);
    expect(selectIndexes(chat, { to: '2024-03-14' })).toEqual([0]);
  });
});

describe('people and system lines', () => {
  const SENDER_IDS = ['Ana', 'Bram Tolley', '~ Cyra', '+44 7700 900123', '+44 7700 900456', 'Bram Tolley Jr', '田中'];
  const ANA_AND_JUNIOR = { participantIds: ['Ana', 'Bram Tolley Jr', '+44 7700 900456'] };

  function isSystemLineSelected(body: string, options: Partial<ExportOptions>): boolean {
    const chat = buildChat([{ kind: 'system', body }, ...SENDER_IDS.map((senderId) => ({ senderId }))]);
    return selectIndexes(chat, options).includes(0);
  }

  it('selects the messages of the chosen participants', () => {
    const chat = buildChat([{ senderId: 'Ana' }, { senderId: 'Bram' }, { senderId: 'Cyra' }]);

    expect(selectIndexes(chat, { participantIds: ['Cyra', 'Ana', 'unknown id'] })).toEqual([0, 2]);
  });

  it('leaves out system lines when includeSystem is off', () => {
    expect(isSystemLineSelected('Ana left', { includeSystem: false })).toBe(false);
  });

  it('keeps every system line when the list names everyone', () => {
    expect(isSystemLineSelected('Bram Tolley created group "Trip"', { participantIds: SENDER_IDS })).toBe(true);
  });

  it.each([
    'Messages and calls are end-to-end encrypted.',
    'Ana left',
    "Ana changed this group's icon",
    'Bram Tolley Jr joined',
    'Ana added +44 7700 900456',
    'Ana created group "Trip: Rome"',
    '+44 7700 900456 hat die Gruppe „Reise“ erstellt.',
  ])('keeps %j when other people are excluded', (body) => {
    expect(isSystemLineSelected(body, ANA_AND_JUNIOR)).toBe(true);
  });

  it.each([
    'Bram Tolley left',
    'Ana added Bram\u00a0Tolley.',
    '~\u202fCyra joined',
    'Ana removed Cyra',
    '田中が退出しました',
    '\u202a+44\u00a07700\u00a0900123\u202c left',
    '+44 7700 900789 joined',
    'You changed the group name to “Secret”',
    'Ana changed the group name from "Old" to "New"',
    "Ana heeft de groep 'Geheim' gemaakt",
    '🗓 Отменено: встреча',
    'Ana Lopes created group "Secret"',
    'Ana created group "Party for Bram Tolley"',
    'You added Ana to "Secret"',
  ])('leaves out %j, which can stem from an excluded person', (body) => {
    expect(isSystemLineSelected(body, ANA_AND_JUNIOR)).toBe(false);
  });

  it('follows a changed selection of the same chat', () => {
    const chat = buildChat([{ kind: 'system', body: 'Ana left' }, { senderId: 'Ana' }, { senderId: 'Bram' }]);

    expect(selectIndexes(chat, { participantIds: ['Ana'] })).toEqual([0, 1]);
    expect(selectIndexes(chat, { participantIds: ['Bram'] })).toEqual([2]);
  });

  it('does not read a system line again after prepareSystemLineFilter', async () => {
    const chat = buildChat([{ kind: 'system', body: 'Ana left' }, { senderId: 'Ana' }, { senderId: 'Bram' }]);
    await prepareSystemLineFilter(chat, new AbortController().signal);
    const readBody = jest.fn(() => 'Ana left');
    Object.defineProperty(chat.messages[0], 'body', { get: readBody });

    expect(selectIndexes(chat, { participantIds: ['Bram'] })).toEqual([2]);
    expect(readBody).not.toHaveBeenCalled();
  });
});

it.each([
  [{ from: '2024-03-16', to: '2024-03-15' }, 0, 'dateRangeReversed'],
  [{ participantIds: [] }, 3, 'noParticipantSelected'],
  [{}, 0, 'noMessageSelected'],
  [{ from: '2024-03-15', to: '2024-03-15' }, 1, null],
])('getSelectionError of %j with %d messages is %s', (options, selectedCount, expectedCode) => {
  expect(getSelectionError(buildOptions(options), selectedCount)).toBe(expectedCode);
});
