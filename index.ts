import { registerRootComponent } from 'expo';
import * as z from 'zod';

import { App } from '@/app/App';
import { keepAppForOffline } from '@/services/offlineReload';

// The web app's content security policy forbids the `new Function` that zod would otherwise try.
z.config({ jitless: true });
registerRootComponent(App);
keepAppForOffline();
