export { DebtsScreen as default } from '../../../features/bills/debts-screen';
