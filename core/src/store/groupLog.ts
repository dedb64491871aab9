import { type Group, replayGroup } from '../group/replay';
import type { RosterContext } from '../group/roster';
import { type GroupInfo, groupInfoSchema } from '../model/group';
import { type GroupEntry, groupEntrySchema } from '../model/groupEntries';
import type { Disk } from './disk';
import { Journal } from './journal';
import { Log, type LogSync } from './log';
import { logRecordCodec } from './logRecords';

export const GROUP_FOLDER = 'group';
const codec = logRecordCodec(groupEntrySchema, groupInfoSchema);

export interface GroupView extends LogSync<GroupEntry> {
  group: Group;
}

export class GroupLog extends Log<GroupEntry, GroupInfo> {
  private built: { info: GroupInfo; group: Group } | undefined;

  constructor(
    id: string,
    userId: string,
    disk: Disk,
    private readonly contextOf: () => RosterContext,
  ) {
    super(id, userId, new Journal(disk, `${GROUP_FOLDER}/${id}`, codec));
  }

  get group(): Group | undefined {
    const { info } = this.state;
    if (!info) return undefined;
    if (this.built?.info !== info)
      this.built = { info, group: replayGroup(info, this.entries.values(), this.contextOf()) };
    return this.built.group;
  }

  /** Its roster's context has changed. */
  reread(): void {
    this.built = undefined;
    this.changed.emit();
  }

  protected noticed(): void {
    this.built = undefined;
  }
}
