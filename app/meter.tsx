export { MeterScreen as default } from '../components/meter/MeterScreen';
