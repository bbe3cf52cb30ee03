import { useTimeText } from '@multipush/client/i18n/time';
import { useLanguage } from '@multipush/client/i18n/words';
import { countText, isCrowded } from '@multipush/client/sending/use-stats';
import { useSendingWords } from '@multipush/client/sending/words';
import { space, typeScale } from '@multipush/client/theme';
import type { DailyStat } from '@multipush/contract/stats';
import { Fragment } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { Stack } from '../../../ui/Stack.tsx';
import { Text } from '../../../ui/Text.tsx';
import { makeStyles, useColors } from '../../../ui/theme.ts';

export const SERIES = [
  { name: 'sent', color: 'accent' },
  { name: 'failed', color: 'danger' },
] as const;

const BAR = { width: 13, pitch: 14, corner: 3, shortest: 3, tallest: 84 };
const VALUE = { pitch: 17, line: 13, gap: 4 };
const VALUE_FONT = {
  fontSize: typeScale.caption.fontSize,
  fontWeight: '600',
  fontFamily: Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, sans-serif' }),
};

export function WeekChart({ days }: { days: DailyStat[] }) {
  const t = useSendingWords();
  const time = useTimeText();
  const styles = useStyles();
  const most = Math.max(1, ...days.flatMap(({ sent, failed }) => [sent, failed]));
  const height = BAR.tallest + VALUE.gap + VALUE.line * (days.some(isCrowded) ? 2 : 1);
  return (
    <Stack row align="flex-start">
      {days.map((day) => {
        const isToday = day === days.at(-1);
        const label = isToday ? t('today') : time.weekday(day.date);
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={t('daySummary', { ...day, day: label })}
            style={styles.day}
          >
            <Svg width="100%" height={height} viewBox={`${-BAR.pitch} ${-height} ${BAR.pitch * 2} ${height}`}>
              <Bars day={day} most={most} />
            </Svg>
            <Text variant="caption" centered strong={isToday} color={isToday ? 'text' : 'muted'} style={styles.label}>
              {label}
            </Text>
          </View>
        );
      })}
    </Stack>
  );
}

/** Drawn upwards from the origin, which is the middle of the day's baseline. */
function Bars({ day, most }: { day: DailyStat; most: number }) {
  const language = useLanguage();
  const colors = useColors();
  const heightOf = (count: number) => count && Math.max(BAR.shortest, (count / most) * BAR.tallest);
  const shown = day.failed > 0 ? SERIES : SERIES.slice(0, 1);

  return shown.map(({ name, color }, index) => {
    const count = day[name];
    const side = index - (shown.length - 1) / 2;
    const top = -heightOf(count);
    const stackedAt = -heightOf(Math.max(day.sent, day.failed)) - (1 - index) * VALUE.line;
    const value = isCrowded(day) ? { x: 0, y: stackedAt } : { x: side * VALUE.pitch, y: top };
    return (
      <Fragment key={name}>
        {/* It runs on below the baseline, which cuts off its lower corners. */}
        <Rect
          x={side * BAR.pitch - BAR.width / 2}
          y={top}
          width={BAR.width}
          height={BAR.corner - top}
          rx={BAR.corner}
          fill={colors[color]}
        />
        <SvgText
          {...VALUE_FONT}
          x={value.x}
          y={value.y - VALUE.gap}
          textAnchor="middle"
          fill={colors[count > 0 ? color : 'muted']}
        >
          {countText(count, language)}
        </SvgText>
      </Fragment>
    );
  });
}

const useStyles = makeStyles((colors) => ({
  day: { flex: 1 },
  label: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.border },
}));
