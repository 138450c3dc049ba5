export { LedgerScreen as default } from '../components/wallet/LedgerScreen';
