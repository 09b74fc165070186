export { ReconnectionScreen as default } from '../../features/reconnection/reconnection-screen';
