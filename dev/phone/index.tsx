import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { deviceServices } from '../../services/device';
import { PaymentSheetHost } from '../PaymentSheet';
import { testPayments } from '../testPayments';

const services = { ...deviceServices, ...testPayments(deviceServices.storage) };

registerRootComponent(() => (
  <PaymentSheetHost>
    <App services={services} />
  </PaymentSheetHost>
));
