export { BillCheckScreen as default } from '../../../features/bill-check/bill-check-screen';
