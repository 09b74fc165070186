export { DigitalBillScreen as default } from '../../features/digital-bill/digital-bill-screen';
