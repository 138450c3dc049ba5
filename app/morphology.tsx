export { MorphologyScreen as default } from '../components/morphology/MorphologyScreen';
