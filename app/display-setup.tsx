export { SetupScreen as default } from '../components/display/SetupScreen';
