import { useUser } from '@multipush/client/account/user';
import { useTimeText } from '@multipush/client/i18n/time';
import { useRotaWords } from '@multipush/client/teams/rota-words';
import { type CalendarDay, useCalendar, useSpanText } from '@multipush/client/teams/use-rota';
import { radius, space } from '@multipush/client/theme';
import type { Team } from '@multipush/contract/teams';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { QueryState } from '../../ui/QueryState.tsx';
import { Row } from '../../ui/Row.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { makeStyles } from '../../ui/theme.ts';

/** A day has room only for who has most of it. A tap lists the shifts with their times. */
export function Calendar({ team }: { team: Team }) {
  const t = useRotaWords();
  const time = useTimeText();
  const spanText = useSpanText();
  const styles = useStyles();
  const [showsList, setShowsList] = useState(false);
  return (
    <QueryState flush query={useCalendar(team, useUser().id)}>
      {({ weeks, shifts }) => (
        <>
          <Pressable
            role="button"
            onPress={() => setShowsList(true)}
            style={({ pressed }) => [styles.calendar, pressed && styles.pressed]}
          >
            <View style={styles.heading}>
              <Text variant="secondary" color="muted" strong>
                {t('calendar')}
              </Text>
              <Icon icon={ChevronRight} size={16} />
            </View>
            <View style={styles.week}>
              {weeks[0]?.map(({ date }) => (
                <Text key={date} variant="caption" color="muted" centered numberOfLines={1} style={styles.weekday}>
                  {time.weekday(date)}
                </Text>
              ))}
            </View>
            {weeks.map((days) => (
              <View key={days[0]?.date} style={styles.week}>
                {days.map((day) => (
                  <Day key={day.date} {...day} />
                ))}
              </View>
            ))}
          </Pressable>
          {showsList && (
            <Sheet title={t('calendar')} onClose={() => setShowsList(false)}>
              {shifts.map((shift) => (
                <Row key={shift.startsAt} title={shift.name} subtitle={spanText(shift)} />
              ))}
            </Sheet>
          )}
        </>
      )}
    </QueryState>
  );
}

function Day({ label, isToday, longest }: CalendarDay) {
  const styles = useStyles();
  return (
    <View style={[styles.day, longest?.isMine && styles.mine, isToday && styles.today]}>
      <Text variant="caption" color="muted" centered tabular numberOfLines={1}>
        {label}
      </Text>
      <Text
        variant="caption"
        color={longest?.isMine ? 'accent' : 'text'}
        strong
        centered
        numberOfLines={1}
        style={styles.name}
      >
        {longest?.name ?? ' '}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  calendar: { padding: space.sm, gap: 2 },
  pressed: { opacity: 0.7 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: space.sm },
  week: { flexDirection: 'row', gap: 2 },
  weekday: { flex: 1, paddingVertical: space.xs },
  day: { flex: 1, paddingVertical: space.xs, borderRadius: radius.badge, borderWidth: 1, borderColor: 'transparent' },
  // Over the border, a name of three Chinese characters just fits the narrowest phone.
  name: { marginHorizontal: -1, maxWidth: '110%' },
  mine: { backgroundColor: colors.accentTint },
  today: { borderColor: colors.accent },
}));
