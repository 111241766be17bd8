import { execFileSync } from 'node:child_process';

/** A process keeps its time zone, so each conversion runs in a process of its own. */
function convertInTimeZone(date, timeZone) {
  const script = `
    const { createLocalDate, formatLocalDate } = require('./src/services/device/local-date');
    process.stdout.write(formatLocalDate(createLocalDate('${date}', '12:00:00')));`;
  const options = { env: { ...process.env, TZ: timeZone }, encoding: 'utf8' };
  return execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], options);
}

it.each(['Pacific/Tongatapu', 'Europe/Berlin', 'America/Los_Angeles'])(
  'passes 1950-03-15 through the picker unchanged in %s',
  (timeZone) => {
    expect(convertInTimeZone('1950-03-15', timeZone)).toBe('1950-03-15');
  },
);
