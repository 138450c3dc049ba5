export { PoemsScreen as default } from '../../components/poems/list/PoemsScreen';
