import {
  type CatalogueSection,
  describeGameType,
  type GameType,
  type Group,
  withGroupDefaults,
} from '@game-night/core';
import { Fragment, type ReactElement, type ReactNode } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { SectionTitle } from '@/components/ui/SectionTitle';

import { CATEGORY_ICONS } from './categoryIcons';

interface Props {
  sections: readonly CatalogueSection[];
  /** Shows each game as this group plays it. */
  group?: Group;
  onPick: (type: GameType) => void;
  actionFor?: (type: GameType) => ReactNode;
}

export function GameTypeList({ sections, group, onPick, actionFor }: Props): ReactElement {
  return (
    <>
      {sections.map(({ category, title, types }) => (
        <Fragment key={category}>
          <SectionTitle title={title} />
          {types.map((type) => (
            <ListCard
              key={type.id + type.name}
              icon={CATEGORY_ICONS[category]}
              title={type.name}
              label={type.name}
              subtitle={describeGameType(withGroupDefaults(type, group))}
              action={actionFor?.(type)}
              onPress={() => onPick(type)}
            />
          ))}
        </Fragment>
      ))}
    </>
  );
}
