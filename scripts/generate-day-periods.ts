import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { toDayPeriodKey } from '../src/core/parser/day-period-key';

type PeriodRule = { _at: string } | { _from: string; _before: string };
type PeriodNames = Record<string, string>;

const OUTPUT_PATH = path.join(__dirname, '../src/core/parser/day-periods.generated.json');
const DATES_DIRECTORY = path.join(path.dirname(require.resolve('cldr-dates-full/package.json')), 'main');
const FIXED_RULES: Record<string, PeriodRule> = {
  am: { _from: '00:00', _before: '12:00' },
  pm: { _from: '12:00', _before: '24:00' },
};

const readJson = (filePath: string) => JSON.parse(readFileSync(filePath, 'utf8'));
const readCoreJson = (name: string) => readJson(require.resolve(`cldr-core/${name}.json`));

const ruleSets: Record<string, Record<string, PeriodRule>> = readCoreJson('supplemental/dayPeriods').supplemental
  .dayPeriodRuleSet;
const coverageLevels: Record<string, string> = readCoreJson('coverageLevels').effectiveCoverageLevels;

function listHours(rule: PeriodRule): number[] {
  if ('_at' in rule) return [parseInt(rule._at, 10)];
  const firstHour = parseInt(rule._from, 10);
  const hourCount = (parseInt(rule._before, 10) - firstHour + 24) % 24;
  return Array.from({ length: hourCount }, (_, offset) => (firstHour + offset) % 24);
}

function listPeriods(locale: string, width: string): { key: string; hours: number[] }[] {
  const calendar = readJson(path.join(DATES_DIRECTORY, locale, 'ca-gregorian.json')).main[locale].dates.calendars;
  const { format, 'stand-alone': standAlone } = calendar.gregorian.dayPeriods;
  const rules = { ...(ruleSets[locale] ?? ruleSets[new Intl.Locale(locale).language]), ...FIXED_RULES };
  const names: PeriodNames = width === 'stand-alone' ? standAlone.abbreviated : format[width];
  return Object.entries(names).flatMap(([period, name]) => {
    const rule = rules[period.replace('-alt-variant', '')];
    return rule ? [{ key: toDayPeriodKey(name), hours: listHours(rule) }] : [];
  });
}

/** Returns the start of the 12-hour window that is centred on `hours`, or null when no window holds them all. */
function findWindowStart(hours: readonly number[]): number | null {
  const starts = Array.from({ length: 24 }, (_, start) => start).filter((start) =>
    hours.every((hour) => (hour - start + 24) % 24 < 12),
  );
  const firstStart = starts.find((start) => !starts.includes((start + 23) % 24));
  return firstStart === undefined ? null : (firstStart + Math.floor(starts.length / 2)) % 24;
}

/** Where two locales give one word incompatible hours, the better covered locale and the more common width win. */
function collectHoursByKey(): Map<string, number[]> {
  const allLocales = readdirSync(DATES_DIRECTORY).sort();
  const modernLocales = allLocales.filter((locale) => coverageLevels[locale] === 'modern');
  const otherLocales = allLocales.filter((locale) => coverageLevels[locale] !== 'modern');
  const periods = [modernLocales, otherLocales].flatMap((locales) =>
    ['abbreviated', 'wide', 'narrow', 'stand-alone'].flatMap((width) =>
      locales.flatMap((locale) => listPeriods(locale, width)),
    ),
  );
  const hoursByKey = new Map<string, number[]>();
  for (const { key, hours } of periods) {
    const mergedHours = [...new Set([...(hoursByKey.get(key) ?? []), ...hours])];
    if (/\p{L}/u.test(key) && findWindowStart(mergedHours) !== null) hoursByKey.set(key, mergedHours);
  }
  return hoursByKey;
}

const keysByStartHour = Array.from({ length: 24 }, (): string[] => []);
for (const [key, hours] of collectHoursByKey()) keysByStartHour[findWindowStart(hours) ?? 0]?.push(key);
const rows = keysByStartHour.map((keys) => ` ${keys.sort().join(' ')} `);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(rows, null, 2)}\n`);
