import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChipChooser } from '@/components/ui/ChipChooser';
import { space } from '@/constants/theme';
import { useDrawPlayers } from '@/hooks/toolbox/useDrawPlayers';

import { CalculatorTool } from './CalculatorTool';
import { DiceTool } from './DiceTool';
import { DrawPlayersCard } from './DrawPlayersCard';
import { QuickScoreTool } from './QuickScoreTool';
import { SpinnerTool } from './SpinnerTool';
import { TeamsTool } from './TeamsTool';
import { TimerTool } from './TimerTool';

const TOOLS = [
  { value: 'timer', label: 'Timer', icon: 'timer-outline' },
  { value: 'dice', label: 'Dice', icon: 'dice-outline' },
  { value: 'spinner', label: 'Spinner', icon: 'aperture-outline' },
  { value: 'teams', label: 'Teams', icon: 'shuffle' },
  { value: 'calculator', label: 'Calculator', icon: 'calculator-outline' },
  { value: 'quickScore', label: 'Quick Score', icon: 'add-circle-outline' },
] as const;

/** Below this height the choice of tools keeps to one line, to leave room for the tool. */
const SHORT_WINDOW = 640;

type Tool = (typeof TOOLS)[number]['value'];

interface Props {
  /** Who the spinner and the shuffler start with: these names, or else this group's roster. */
  names?: readonly string[];
  groupId?: string;
}

export function Toolbox({ names, groupId }: Props): ReactElement {
  const { height } = useWindowDimensions();
  const [tool, setTool] = useState<Tool>('timer');
  const [opened, setOpened] = useState<ReadonlySet<Tool>>(new Set([tool]));
  const players = useDrawPlayers(names, groupId);
  // A draw's result is cleared when its players change.
  const drawKey = players.playing.join('\n');
  const panels: Record<Tool, ReactElement> = {
    timer: <TimerTool />,
    dice: <DiceTool />,
    spinner: <SpinnerTool key={drawKey} names={players.playing} />,
    teams: <TeamsTool key={drawKey} names={players.playing} />,
    calculator: <CalculatorTool active={tool === 'calculator'} />,
    quickScore: <QuickScoreTool />,
  };
  return (
    <>
      <ChipChooser
        hideLabel
        scroll={height < SHORT_WINDOW}
        label="Tool"
        options={TOOLS}
        value={tool}
        onChange={(chosen) => {
          setTool(chosen);
          setOpened(new Set([...opened, chosen]));
        }}
      />
      {/* A tool stays mounted once opened, so that a roll or a sum is still there after a look at another. */}
      {TOOLS.map(({ value }) => (
        <View key={value} style={value === tool ? styles.shown : styles.hidden}>
          {opened.has(value) && panels[value]}
        </View>
      ))}
      <View style={tool === 'spinner' || tool === 'teams' ? styles.shown : styles.hidden}>
        {(opened.has('spinner') || opened.has('teams')) && <DrawPlayersCard players={players} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  shown: { gap: space.sm },
  hidden: { display: 'none' },
});
