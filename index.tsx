import { registerRootComponent } from 'expo';

import { Root } from './src/root';
import { createDeviceServices } from './src/services/device/device-services';

const deviceServices = createDeviceServices();

registerRootComponent(() => <Root services={deviceServices} />);
