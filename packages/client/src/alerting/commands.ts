import type { Heartbeat, Schedule } from '@multipush/contract/heartbeats';

const JOB = '/path/to/job';
const CURL = 'curl -fsS -m 10 --retry 5 -o /dev/null';

const step = (count: number) => (count < 2 ? '*' : `*/${Math.floor(count)}`);

/** A period that cron cannot express gets a line that runs sooner, never later. */
function cronOf(schedule: Schedule) {
  if ('cron' in schedule) return schedule.cron;
  const minutes = schedule.periodSeconds / 60;
  const hours = minutes / 60;
  const days = hours / 24;
  if (hours < 1) return `${step(minutes)} * * * *`;
  if (days < 1) return `0 ${step(hours)} * * *`;
  if (days === 7) return '0 0 * * 0';
  return `0 0 ${days < 31 ? step(days) : 1} * *`;
}

/** The ways for a job to call its heartbeat, ready to paste. */
export const commandsOf = ({ url, schedule }: Heartbeat) =>
  [
    { name: 'url', code: url },
    { name: 'crontab', code: `${cronOf(schedule)} ${JOB} && ${CURL} ${url}` },
    { name: 'exitStatus', code: `${JOB}; ${CURL} ${url}/$?` },
    {
      name: 'output',
      code: `out=$(${JOB} 2>&1); code=$?; echo "$out" | tail -c 4000 | ${CURL} --data-binary @- ${url}/$code`,
    },
    { name: 'timed', code: `${CURL} ${url}/start; ${JOB}; ${CURL} ${url}/$?` },
  ] as const;

export const creatingCommand = (pingKeyUrl: string) => `${CURL} '${pingKeyUrl}/my-job?create=1'`;
