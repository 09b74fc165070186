export { CreateAccountScreen as default } from '../../features/accounts/create-account-screen';
