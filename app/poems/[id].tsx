export { PoemScreen as default } from '../../components/poems/editor/PoemScreen';
