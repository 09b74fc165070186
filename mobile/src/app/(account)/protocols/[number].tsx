export { ProtocolScreen as default } from '../../../features/protocols/protocol-screen';
