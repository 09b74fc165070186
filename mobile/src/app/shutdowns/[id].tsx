export { ShutdownScreen as default } from '../../features/shutdowns/shutdown-screen';
