import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { keepAppForOffline } from '@/services/offlineReload';

registerRootComponent(App);
keepAppForOffline();
