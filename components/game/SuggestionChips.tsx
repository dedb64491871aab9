import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { space } from '@/constants/theme';

interface Props {
  names: readonly string[];
  onPick(name: string): void;
}

export function SuggestionChips({ names, onPick }: Props): ReactElement | null {
  if (names.length === 0) return null;
  return (
    <Row wrap gap={0} style={styles.chips}>
      {[...new Set(names)].map((name) => (
        <Chip key={name} label={name} onPress={() => onPick(name)} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.sm },
});
