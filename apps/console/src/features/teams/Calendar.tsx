import { useUser } from '@multipush/client/account/user';
import { useTimeText } from '@multipush/client/i18n/time';
import { useRotaWords } from '@multipush/client/teams/rota-words';
import { type CalendarDay, useCalendar } from '@multipush/client/teams/use-rota';
import type { Team } from '@multipush/contract/teams';
import { QueryState } from '../../ui/QueryState.tsx';
import classes from './Calendar.module.css';

export function Calendar({ team }: { team: Team }) {
  const t = useRotaWords();
  const time = useTimeText();
  return (
    <QueryState query={useCalendar(team, useUser().id)}>
      {({ weeks }) => (
        <table className={classes.calendar} aria-label={t('calendar')}>
          <thead>
            <tr>
              {weeks[0]?.map(({ date }) => (
                <th key={date}>{time.weekday(date)}</th>
              ))}
            </tr>
          </thead>
          <tbody>
            {weeks.map((days) => (
              <tr key={days[0]?.date}>
                {days.map((day) => (
                  <Day key={day.date} {...day} />
                ))}
              </tr>
            ))}
          </tbody>
        </table>
      )}
    </QueryState>
  );
}

const Day = ({ label, isToday, shifts }: CalendarDay) => (
  <td aria-current={isToday ? 'date' : undefined}>
    <span className={classes.date}>{label}</span>
    {shifts.map(({ name, startsAt, time, isMine }) => (
      <div key={startsAt} className={classes.shift} data-mine={isMine} title={name}>
        <span>{name}</span>
        {time && <time>{time}</time>}
      </div>
    ))}
  </td>
);
