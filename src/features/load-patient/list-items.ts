import { sanitizeFileName } from '@/domain/file-name';
import { UNREADABLE_FILE_TITLE } from '@/domain/patient-record';
import { formatDateTime, formatShortTime } from '@/domain/time';
import type { PatientListEntry } from '@/state/patient-list';

/** Leaves room for the date within a subtitle's two lines on a narrow phone. */
const MAX_INSTITUTION_CHARACTERS = 20;

export interface RowItem {
  kind: 'row';
  entry: PatientListEntry;
  isToday: boolean;
  isFirst: boolean;
  isLast: boolean;
}

export type ListItem = RowItem | { kind: 'heading'; title: string };

/** The ID, or the file name while there is no ID: a file name alone does not identify a patient. */
export function getEntryTitle({ summary, fileName }: PatientListEntry): string {
  return summary.kind === 'record' ? summary.id : fileName;
}

function truncateInstitution(institution: string): string {
  const characters = [...institution.trim()];
  if (characters.length <= MAX_INSTITUTION_CHARACTERS) return characters.join('');
  return `${characters
    .slice(0, MAX_INSTITUTION_CHARACTERS - 1)
    .join('')
    .trimEnd()}…`;
}

export function formatRowSubtitle(
  { entry: { summary, modifiedAtMs }, isToday }: RowItem,
  isOpen: boolean,
  timeZone: string,
): string {
  if (summary.kind === 'unreadable') return UNREADABLE_FILE_TITLE;
  const institution = summary.kind === 'record' ? truncateInstitution(summary.institution) : '';
  const timeText = (isToday ? formatShortTime : formatDateTime)(modifiedAtMs, timeZone);
  return [isOpen ? 'Open now' : institution, timeText].filter((text) => text !== '').join(' · ');
}

/** Ignores case, Latin accents and the full-width forms of East Asian keyboards. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** An unread file matches by its name, so that its row appears before every file has been read. */
export function filterEntries(entries: PatientListEntry[], query: string): PatientListEntry[] {
  const trimmedQuery = query.trim();
  if (trimmedQuery === '') return entries;
  const searchText = normalizeSearchText(trimmedQuery);
  const fileNameText = sanitizeFileName(trimmedQuery).toLowerCase();
  return entries.filter((entry) =>
    entry.summary.kind === 'unread'
      ? entry.fileName.toLowerCase().includes(fileNameText)
      : normalizeSearchText(getEntryTitle(entry)).includes(searchText),
  );
}

function createGroup(entries: PatientListEntry[], isToday: boolean): ListItem[] {
  if (entries.length === 0) return [];
  const rows = entries.map((entry, index): RowItem => ({
    kind: 'row',
    entry,
    isToday,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ kind: 'heading', title: isToday ? 'Today' : 'Earlier' }, ...rows];
}

/** Groups by the device's calendar day. It compares numbers, because formatting a date is slow. */
export function groupEntries(entries: PatientListEntry[], deviceEpochMs: number): ListItem[] {
  const dayStartMs = new Date(deviceEpochMs).setHours(0, 0, 0, 0);
  const dayEndMs = new Date(deviceEpochMs).setHours(24, 0, 0, 0);
  const isToday = ({ modifiedAtMs }: PatientListEntry): boolean =>
    modifiedAtMs >= dayStartMs && modifiedAtMs < dayEndMs;
  const otherEntries = entries.filter((entry) => !isToday(entry));
  return [...createGroup(entries.filter(isToday), true), ...createGroup(otherEntries, false)];
}
