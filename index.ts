// The production entry of the app. Billing and Push are handed in here.
import { registerRootComponent } from 'expo';
import { createApp } from '@/App';
import { readFirebaseSettings } from '@/services/firebase/settings';

registerRootComponent(createApp({ firebase: readFirebaseSettings() }));
