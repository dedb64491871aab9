import { type Group, groupInfoSchema, parseOrRefuse, releaseGroup } from '@game-night/core';
import { useNavigation } from '@react-navigation/native';

import { useDevice, useLibrary } from '@/hooks/store/useDevice';
import { showToast } from '@/services/toast';

export interface GroupAdmin {
  rename: (name: string) => Promise<unknown>;
  replaceInvite: () => Promise<void>;
  leave: () => Promise<void>;
  erase: () => Promise<void>;
}

/** Each rejects with a message for the user. A guest's group changes on the device, any other on the server. */
export function useGroupAdmin(group: Group): GroupAdmin {
  const navigation = useNavigation();
  const device = useDevice();
  const library = useLibrary();
  const { id } = group;
  const { isGuest, user } = library;
  const showGroups = (): void => navigation.navigate('Tabs', { screen: 'Groups' }, { pop: true });
  return {
    async rename(name) {
      const info = parseOrRefuse(groupInfoSchema, { ...group, name });
      if (isGuest) return library.putGroupInfo(info);
      return device.online(id, 'updateGroup', { params: { id }, body: { name: info.name } });
    },
    async replaceInvite() {
      await device.online(id, 'rotateInvite', { params: { id } });
      showToast('The invite was replaced');
    },
    async leave() {
      await device.online(id, 'removeMember', { params: { id, userId: user.id } });
      showGroups();
    },
    async erase() {
      if (isGuest) await releaseGroup(library, library.groupLog(id));
      else await device.online(id, 'deleteGroup', { params: { id } });
      showGroups();
    },
  };
}
