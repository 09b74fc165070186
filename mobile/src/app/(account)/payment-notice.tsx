export { PaymentNoticeScreen as default } from '../../features/reconnection/payment-notice-screen';
