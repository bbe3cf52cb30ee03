import { ActingFor, chooseTeam, useActingWords, useSwitcher } from '@multipush/client/teams/acting';
import { space } from '@multipush/client/theme';
import { useIsFocused } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { type ComponentType, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollViewInstance, useWindowDimensions } from 'react-native';
import { Chip } from '../../ui/Chip.tsx';
import { ChipRow } from '../../ui/ChipRow.tsx';
import { Awaiting } from '../../ui/QueryState.tsx';
import { Screen } from '../../ui/Screen.tsx';

/** Draws nothing for someone with no team. */
export function Switcher() {
  const t = useActingWords();
  const { team, hasTeams, options } = useSwitcher();
  const { width } = useWindowDimensions();
  const row = useRef<ScrollViewInstance>(null);
  if (!hasTeams) return null;
  const chosen = team?.id ?? '';

  // A change of team starts the row afresh, scrolled to its start.
  function bringIntoView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.x + layout.width > width) row.current?.scrollTo({ x: layout.x - space.xxl, animated: false });
  }

  return (
    <ChipRow ref={row} label={t('switcher')} style={{ paddingBottom: space.md }}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          icon={value ? Users : UserRound}
          selected={value === chosen}
          onLayout={value === chosen ? bringIntoView : undefined}
          onPress={() => chooseTeam(value)}
        />
      ))}
    </ChipRow>
  );
}

/** Makes a screen show the things of whichever the switcher has chosen. */
export const inChosenTeam = <Props extends object>(Inner: ComponentType<Props>) =>
  function InChosenTeam(props: Props) {
    const t = useActingWords();
    const { query, isUnknown, team: chosen } = useSwitcher();
    // A change of team starts the screen afresh, which under another screen would lose a form unseen.
    const isFocused = useIsFocused();
    const [team, setTeam] = useState(chosen);
    if (isFocused && team !== chosen) setTeam(chosen);
    if (isFocused && isUnknown) {
      return (
        <Screen title={t('teams')}>
          <Awaiting query={query} />
        </Screen>
      );
    }
    return (
      <ActingFor team={team}>
        <Inner {...props} />
      </ActingFor>
    );
  };

export const allInChosenTeam = (screens: object) =>
  Object.fromEntries(
    Object.entries(screens).map(([name, Inner]: [string, ComponentType]) => [name, inChosenTeam(Inner)]),
  );
