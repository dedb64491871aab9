import { builtInType, createGroup, EMPTY_LINEUP, ensurePlayer, withTypedNames } from '../../src';
import { openGuest } from '../store/guest';

export function preset(id: string) {
  const type = builtInType(id);
  if (!type) throw new Error(`There is no game ${id}.`);
  return type;
}

/** A guest's device with one group, whose roster is Ana (the owner), Ben, Cy and Zoë. */
export async function openClub() {
  const guest = await openGuest();
  const { library } = guest;
  const groupId = createGroup(library, 'Friday Table', 'Ana');
  for (const name of ['Ben', 'Cy', 'Zoë']) ensurePlayer(library, groupId, name);
  const group = (id = groupId) => library.groups.get().get(id)!.group;
  const lineup = (typed: string) => withTypedNames(EMPTY_LINEUP, group().roster, typed);
  return { ...guest, groupId, group, lineup };
}
