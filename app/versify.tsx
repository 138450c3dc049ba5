export { VersifyScreen as default } from '../components/versify/VersifyScreen';
