export { BillScreen as default } from '../../../features/bills/bill-screen';
