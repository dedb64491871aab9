import { counted, formatNumber, type StartingOffers } from '@game-night/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ChipChooser } from '@/components/ui/ChipChooser';

interface Props {
  offers: StartingOffers;
  value: number | null;
  onChange(value: number | null): void;
}

export function StartingScoreChooser({ offers, value, onChange }: Props): ReactElement {
  const { missed, zero, average, worst } = offers;
  const choices = [
    { value: null, label: 'None' },
    { value: zero, label: 'Zero' },
    { value: average, label: `Average, ${formatNumber(average)}` },
    { value: worst, label: `Worst, ${formatNumber(worst)}` },
    { value, label: formatNumber(value ?? 0) },
  ];
  const distinct = choices.filter(
    (choice, index) => choices.findIndex((other) => other.value === choice.value) === index,
  );
  return (
    <View>
      <ChipChooser label="Starting score" options={distinct} value={value} onChange={onChange} />
      <AppText variant="caption" muted>
        {`Stands in for the ${counted(missed, 'round')} they missed. With none, they may take no place.`}
      </AppText>
    </View>
  );
}
