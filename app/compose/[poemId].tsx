export { ComposerScreen as default } from '../../components/composer/ComposerScreen';
