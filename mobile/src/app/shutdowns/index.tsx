export { ShutdownsScreen as default } from '../../features/shutdowns/shutdowns-screen';
