import { matchingName } from '@game-night/core';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Dialog } from '@/components/ui/Dialog';
import { SearchField } from '@/components/ui/SearchField';

import { type Choice, ChoiceRow } from './ChoiceRow';

interface Props<Option extends Choice> {
  title: string;
  message?: string;
  /** A choice above the rest, such as "All players", which is picked as undefined. */
  none?: Omit<Choice, 'id'>;
  options: readonly Option[];
  /** Does not close the dialog. */
  onPick: (option: Option | undefined) => void;
  onClose: () => void;
}

export const SEARCH_FROM = 8;

export function ChoiceDialog<Option extends Choice>(props: Props<Option>): ReactElement {
  const { title, message, none, options, onPick, onClose } = props;
  const [query, setQuery] = useState('');
  const shown = matchingName(options, query);
  return (
    <Dialog title={title} onClose={onClose}>
      {!!message && <AppText variant="small">{message}</AppText>}
      {options.length >= SEARCH_FROM && <SearchField label="Search" value={query} onChangeText={setQuery} />}
      <View>
        {none && <ChoiceRow choice={none} onPress={() => onPick(undefined)} />}
        {shown.map((option) => (
          <ChoiceRow key={option.id} choice={option} onPress={() => onPick(option)} />
        ))}
      </View>
      {shown.length === 0 && query !== '' && <AppText muted>Nothing matches. Try fewer letters.</AppText>}
    </Dialog>
  );
}
