import { DATE_ORDERS, type DateOrder } from '../chat/model';
import { toAsciiDigits } from './digits';
import { readMediaNameDate } from './media-names';
import type { Header } from './record';
import { countRecords, listFirstRecords, type RecordSpan } from './record-spans';

export interface DateOrderDecision {
  order: DateOrder;
  /** True when day and month can be swapped and only a preference chose between the two. */
  isAmbiguous: boolean;
  /** The number of records whose date is impossible in `order`. */
  invalidCount: number;
}

export interface DateOrderHints {
  /** The device locale. */
  locale: string;
  isWebExport: boolean;
}

const MEDIA_SAMPLE_RECORD_COUNT = 10_000;
const YEAR_FIRST_LOCALE_PATTERN = /^(?:ko|eu|ne)\b/i;
const KOREAN_PATTERN = /[가-힣]/;

export function swapDayAndMonth(order: DateOrder): DateOrder {
  if (order === 'YMD') return order;
  return order === 'DMY' ? 'MDY' : 'DMY';
}

function getLocaleOrder(locale: string): DateOrder {
  const options = { day: 'numeric', month: 'numeric', timeZone: 'UTC' } as const;
  const [language] = locale.replaceAll('_', '-').split('-u-');
  const text = new Intl.DateTimeFormat(`${language}-u-ca-gregory`, options).format(Date.UTC(2024, 10, 25));
  return /11.*25/.test(toAsciiDigits(text)) ? 'MDY' : 'DMY';
}

/** Only Korean, Basque and Nepali Android phones write a two-digit year first. */
function listCandidateOrders({ date, hour }: Header, spans: RecordSpan[], locale: string): DateOrder[] {
  if (date.shape.startsWith('first')) return ['YMD'];
  if (date.shape.startsWith('last') || hour.family !== 'dash') return ['DMY', 'MDY'];
  if (KOREAN_PATTERN.test(hour.words)) return ['YMD'];
  // A day counts once, although it can have several spans.
  const days = spans.filter((span, index) => span.date !== spans[index - 1]?.date);
  const yearFirstDays = days.filter(({ date: { dayNumbers } }) => (dayNumbers.DMY ?? dayNumbers.MDY) === null);
  const canStartWithYear =
    YEAR_FIRST_LOCALE_PATTERN.test(locale) || date.shape === 'short. ' || yearFirstDays.length > days.length / 5;
  return canStartWithYear ? [...DATE_ORDERS] : ['DMY', 'MDY'];
}

function countInvalidRecords(spans: RecordSpan[], order: DateOrder): number {
  return countRecords(spans.filter(({ date }) => date.dayNumbers[order] === null));
}

function countMediaNameMatches(spans: RecordSpan[], order: DateOrder): number {
  const sample = listFirstRecords(spans, MEDIA_SAMPLE_RECORD_COUNT);
  return sample.filter(({ header, body }) => (readMediaNameDate(body) ?? NaN) === header.date.dayNumbers[order]).length;
}

function listDayNumbers(spans: RecordSpan[], order: DateOrder): number[] {
  return spans.map(({ date }) => date.dayNumbers[order]).filter((dayNumber) => dayNumber !== null);
}

/** A step of one day is normal: timestamps have no zone. */
function countBackwardSteps(dayNumbers: number[]): number {
  return dayNumbers.filter((dayNumber, index) => dayNumber < (dayNumbers[index - 1] ?? dayNumber) - 1).length;
}

function countPeriodDays(dayNumbers: number[]): number {
  return Math.abs((dayNumbers.at(-1) ?? 0) - (dayNumbers[0] ?? 0));
}

/** Keeps the orders with the lowest cost. `getCost` is not called once a single order is left. */
function keepCheapest(orders: DateOrder[], getCost: (order: DateOrder) => number): DateOrder[] {
  if (orders.length === 1) return orders;
  const costs = orders.map(getCost);
  return orders.filter((_, index) => costs[index] === Math.min(...costs));
}

/** `spans` is not empty, and its headers have one shape. */
export function detectDateOrder(spans: RecordSpan[], hints: DateOrderHints): DateOrderDecision {
  let orders = spans[0] ? listCandidateOrders(spans[0].records[0].header, spans, hints.locale) : [];
  orders = keepCheapest(orders, (order) => countInvalidRecords(spans, order));
  orders = keepCheapest(orders, (order) => Number(hints.isWebExport && order !== 'MDY'));
  orders = keepCheapest(orders, (order) => -countMediaNameMatches(spans, order));
  orders = keepCheapest(orders, (order) => countBackwardSteps(listDayNumbers(spans, order)));
  const canSwap = orders.includes('DMY') && orders.includes('MDY');

  orders = keepCheapest(orders, (order) => countPeriodDays(listDayNumbers(spans, order)));
  orders = keepCheapest(orders, (order) => Number(order !== 'YMD'));
  const [order = 'DMY'] = keepCheapest(orders, (candidate) => Number(candidate !== getLocaleOrder(hints.locale)));
  const doesSwapMatter = spans.some(({ date }) => date.dayNumbers.DMY !== date.dayNumbers.MDY);
  const invalidCount = countInvalidRecords(spans, order);
  return { order, isAmbiguous: canSwap && doesSwapMatter && order !== 'YMD' && invalidCount === 0, invalidCount };
}
