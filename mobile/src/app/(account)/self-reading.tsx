export { SelfReadingScreen as default } from '../../features/self-reading/self-reading-screen';
