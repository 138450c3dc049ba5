import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { deviceServices } from '../../services/device';

registerRootComponent(() => <App services={deviceServices} />);
