import { START_MS } from '@test/support/builders';

import { filterEntries, formatRowSubtitle, getEntryTitle, groupEntries } from './list-items';

function buildEntry(id, overrides = {}) {
  const summary = { kind: 'record', id, institution: 'Site 04' };
  return { fileName: 'file.json', modifiedAtMs: START_MS, sizeBytes: 1, summary, ...overrides };
}

function formatGroups(entries) {
  return groupEntries(entries, START_MS).map((item) => item.title ?? getEntryTitle(item.entry));
}

it('starts Today at local midnight', () => {
  const midnightMs = Date.parse('2027-01-11T00:00:00+01:00');
  const entries = [
    buildEntry('A', { modifiedAtMs: midnightMs }),
    buildEntry('B', { modifiedAtMs: midnightMs - 1 }),
  ];
  expect(formatGroups(entries)).toEqual(['Today', 'A', 'Earlier', 'B']);
});

it('does not list a file with a later date under Today', () => {
  const modifiedAtMs = Date.parse('2027-01-12T00:00:00+01:00');
  expect(formatGroups([buildEntry('A', { modifiedAtMs })])).toEqual(['Earlier', 'A']);
});

it.each([
  ['RH-0142', ' rh-01 '],
  ['Müller', 'muller'],
  ['RH-0142', '０１４２'],
  ['患者 7', '患者'],
  ['a(b', '('],
])('finds %s by %s', (id, query) => {
  expect(filterEntries([buildEntry(id), buildEntry('X')], query).map(getEntryTitle)).toEqual([id]);
});

it('tells IDs with the same file name apart', () => {
  const entries = ['01/002', '01.002'].map((id) => buildEntry(id, { fileName: '01_002.json' }));
  expect(filterEntries(entries, '01/').map(getEntryTitle)).toEqual(['01/002']);
});

it.each(['unread', 'unreadable'])('finds an %s file by its name', (kind) => {
  const entry = buildEntry('', { fileName: 'RH-0137.json', summary: { kind } });
  expect(filterEntries([entry], 'rh-0137').map(getEntryTitle)).toEqual(['RH-0137.json']);
});

it.each([
  ['Site 04 · 09:50', { isToday: true, isOpen: false, institution: 'Site 04' }],
  ['Open now · 09:50', { isToday: true, isOpen: true, institution: 'Site 04' }],
  ['University Hospital… · 09:50', { isToday: true, institution: 'University Hospital Basel' }],
  ['11 Jan 2027, 09:50', { isToday: false, isOpen: false, institution: '' }],
])('formats the subtitle %s', (expectedText, { isToday, isOpen, institution }) => {
  const entry = buildEntry('A', { summary: { kind: 'record', id: 'A', institution } });
  expect(formatRowSubtitle({ entry, isToday }, isOpen, 'Europe/Berlin')).toBe(expectedText);
});
